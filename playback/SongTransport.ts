import { clampValue } from '../model/clamp';
import { createStoppedClock, getClockPositionMs } from './clock';
import { CountInPlayer } from './CountInPlayer';
import { getCuePositionMs, SEEK_CHUNK_MS } from './cuePosition';
import { LatencyEstimate } from './LatencyEstimate';
import { isLoopActive, type LoopScheduler } from './LoopScheduler';
import type { PlayerGroup } from './PlayerGroup';
import type { PositionTracker } from './PositionTracker';
import type { SessionContext } from './SessionContext';

const INITIAL_START_LATENCY_MS = 30;
const MAX_START_LATENCY_MS = 500;

/** Plays, pauses and moves one song. Every change goes through synchronizePlayers. */
export class SongTransport {
  private readonly countInPlayer: CountInPlayer;
  private readonly startLatency = new LatencyEstimate(
    INITIAL_START_LATENCY_MS,
    MAX_START_LATENCY_MS,
  );
  private requestedStatus: 'paused' | 'countingIn' | 'playing' = 'paused';
  private isEnabled = false;
  /** Covers one synchronization and the playback after it. */
  private run = new AbortController();

  constructor(
    private readonly context: SessionContext,
    private readonly group: PlayerGroup,
    private readonly tracker: PositionTracker,
    private readonly loop: LoopScheduler,
  ) {
    this.countInPlayer = new CountInPlayer(context, this.startLatency);
  }

  /** Applies the requests that were made while the stems loaded. */
  enable(): void {
    this.isEnabled = true;
    this.synchronizePlayers();
  }

  /** Stops the players permanently, and saves the position. */
  disable(): void {
    this.isEnabled = false;
    this.pause();
  }

  getPositionMs(): number {
    const { clock } = this.context.getState();
    const positionMs = Math.round(getClockPositionMs(clock, Date.now()));
    return Math.min(positionMs, this.context.song.durationMs);
  }

  play(): void {
    if (this.requestedStatus !== 'paused') {
      return;
    }
    const { bpm, durationMs } = this.context.song;
    const mix = this.context.getMix();
    const hasCountIn = mix.countInBarCount > 0 && bpm !== null;
    const positionMs = this.getPositionMs();
    const isAtEnd = positionMs > durationMs - SEEK_CHUNK_MS;
    this.requestedStatus = hasCountIn ? 'countingIn' : 'playing';
    this.synchronizePlayers(isAtEnd && !isLoopActive(mix) ? 0 : positionMs);
  }

  pause(positionMs = this.getPositionMs()): void {
    this.requestedStatus = 'paused';
    this.seek(positionMs);
  }

  seek(positionMs: number): void {
    const { durationMs } = this.context.song;
    this.synchronizePlayers(clampValue(positionMs, 0, durationMs));
    this.savePosition();
  }

  savePosition(): void {
    this.context.changeMix({ positionMs: this.getPositionMs() });
  }

  jumpToLoopStart(): void {
    const jumpTimestampMs = Date.now();
    this.synchronizePlayers(this.context.getMix().loopStartMs, timestampMs =>
      this.loop.recordGap(timestampMs - jumpTimestampMs),
    );
  }

  /**
   * Pauses all players, seeks them to one position, waits for them, and resumes them together
   * if playback is requested. A later call supersedes an unfinished one.
   */
  async synchronizePlayers(
    requestedMs = this.getPositionMs(),
    onAudioStart?: (timestampMs: number) => void,
  ): Promise<void> {
    const { song, services } = this.context;
    const mix = this.context.getMix();
    const isPastLoop = isLoopActive(mix) && requestedMs >= mix.loopEndMs;
    const positionMs =
      isPastLoop && this.requestedStatus !== 'paused'
        ? mix.loopStartMs
        : requestedMs;
    const signal = this.stopRun(positionMs);
    if (!this.isEnabled) {
      return;
    }
    if (!services.foregroundMonitor.getValue()) {
      this.context.updateState({ status: 'paused' });
      return;
    }

    this.context.updateState({ status: this.requestedStatus });
    const cueMs = getCuePositionMs(positionMs, song.durationMs);
    await this.group.cue(cueMs, mix.speed, signal);
    if (!signal.aborted && this.requestedStatus === 'countingIn') {
      await this.countInPlayer.playCountIn(cueMs, signal);
    }
    if (!signal.aborted && this.requestedStatus !== 'paused') {
      this.resumePlayers(cueMs, mix.speed, signal, onAudioStart);
    }
  }

  /** Returns the signal of the next run. */
  private stopRun(positionMs: number): AbortSignal {
    this.run.abort();
    this.run = new AbortController();
    this.group.pause();
    this.loop.cancelJump();
    this.context.updateState({
      clock: createStoppedClock(positionMs),
      countInBeat: null,
    });
    return this.run.signal;
  }

  private resumePlayers(
    cueMs: number,
    rate: number,
    signal: AbortSignal,
    onAudioStart?: (timestampMs: number) => void,
  ): void {
    const resumeTimestampMs = Date.now();
    const { positionMs } = this.context.getState().clock;
    // The clock holds positionMs until the audio, which starts at cueMs, has reached it.
    const delayMs =
      this.startLatency.getLatencyMs() + (positionMs - cueMs) / rate;
    this.requestedStatus = 'playing';
    this.group.resume();
    this.context.updateState({
      status: 'playing',
      countInBeat: null,
      clock: { positionMs, rate, timestampMs: resumeTimestampMs + delayMs },
    });
    this.loop.scheduleJump();
    this.tracker.trackPlayers(
      cueMs,
      {
        onAudioStart: timestampMs => {
          this.startLatency.addSample(timestampMs - resumeTimestampMs);
          onAudioStart?.(timestampMs);
        },
        onClockCorrection: () => this.loop.scheduleJump(),
        onDrift: () => this.synchronizePlayers(),
        onStall: stalledMs => {
          // No event will confirm `paused`, and until it is set, a seek restarts an iOS player.
          this.group.requireSettling();
          this.pause(Math.max(stalledMs, positionMs));
        },
      },
      signal,
    );
  }
}
