import { calculateMedian } from '../model/statistics';
import { getClockTimestampMs } from './clock';
import { DriftMeter } from './DriftMeter';
import type { PlayerGroup, PlayerReading } from './PlayerGroup';
import type { SessionContext } from './SessionContext';
import { waitForDuration } from './waiting';

/** Not a multiple of Android's 10 ms position refresh, whose error would then look constant. */
const SAMPLE_INTERVAL_MS = 193;
const CLOCK_TOLERANCE_MS = 10;
/** A player that reports no stop is considered stopped after this many samples without progress. */
const MAX_STALLED_SAMPLE_COUNT = 10;

export interface TrackingListener {
  /** Called once, with the measured time at which the audio started. */
  onAudioStart(timestampMs: number): void;
  onClockCorrection(): void;
  onDrift(): void;
  /** Called when a player has stopped at positionMs without a request. */
  onStall(positionMs: number): void;
}

/** Samples the running players, to correct the clock and to detect drift and interruptions. */
export class PositionTracker {
  readonly driftMeter = new DriftMeter();

  constructor(
    private readonly context: SessionContext,
    private readonly group: PlayerGroup,
  ) {}

  /** Runs from the moment at which the players resume at cueMs until signal aborts. */
  async trackPlayers(
    cueMs: number,
    listener: TrackingListener,
    signal: AbortSignal,
  ): Promise<void> {
    this.driftMeter.discardSamples();
    let previousReadings: PlayerReading[] = [];
    let stalledSampleCount = 0;
    let hasStarted = false;
    while (!signal.aborted) {
      await waitForDuration(SAMPLE_INTERVAL_MS, signal);
      const requestTimestampMs = Date.now();
      const readings = signal.aborted ? null : await this.group.readPlayers();
      if (readings === null || signal.aborted) {
        continue;
      }

      // A call on iOS only stops the players. A stop event alone may be late or precede onEnd.
      const stalled = readings.find(
        ({ positionMs }, index) =>
          positionMs === previousReadings[index]?.positionMs,
      );
      previousReadings = readings;
      stalledSampleCount = stalled ? stalledSampleCount + 1 : 0;
      if (stalled) {
        if (
          !stalled.isPlaying ||
          stalledSampleCount >= MAX_STALLED_SAMPLE_COUNT
        ) {
          listener.onStall(stalled.positionMs);
        }
        continue;
      }

      const positionsMs = readings.map(reading => reading.positionMs);
      const positionMs = calculateMedian(positionsMs);
      if (positionMs < cueMs + CLOCK_TOLERANCE_MS) {
        continue;
      }
      if (this.correctClock(positionMs, requestTimestampMs)) {
        listener.onClockCorrection();
      }
      if (!hasStarted) {
        hasStarted = true;
        const { clock } = this.context.getState();
        listener.onAudioStart(getClockTimestampMs(clock, cueMs));
      }
      if (this.driftMeter.addSample(positionsMs, requestTimestampMs)) {
        listener.onDrift();
      }
    }
  }

  /** Moves the clock, and returns true, if its error exceeds that of the measurement. */
  private correctClock(
    positionMs: number,
    requestTimestampMs: number,
  ): boolean {
    const { clock } = this.context.getState();
    const uncertaintyMs = (Date.now() - requestTimestampMs) / 2;
    const errorMs =
      requestTimestampMs +
      uncertaintyMs -
      getClockTimestampMs(clock, positionMs);
    if (Math.abs(errorMs) <= CLOCK_TOLERANCE_MS + uncertaintyMs) {
      return false;
    }
    this.context.updateState({
      clock: { ...clock, timestampMs: clock.timestampMs + errorMs },
    });
    return true;
  }
}
