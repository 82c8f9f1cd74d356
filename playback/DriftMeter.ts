import { calculateMedian } from '../model/statistics';

const MAX_DRIFT_MS = 10;

/** Android refreshes a position about every 10 ms, so one sample proves nothing. */
const WINDOW_SAMPLE_COUNT = 7;
const MIN_COOLDOWN_MS = 10_000;

export type DriftSummary = {
  medianDriftMs: number;
  maxDriftMs: number;
  measurementCount: number;
  correctionCount: number;
};

/** Returns the spread of the players' median offsets. Each sample has one position per player. */
function calculateDriftMs(samples: number[][]): number {
  const offsetSamples = samples.map(positionsMs => {
    const medianMs = calculateMedian(positionsMs);
    return positionsMs.map(positionMs => positionMs - medianMs);
  });
  const offsetsMs = samples[0].map((_, playerIndex) =>
    calculateMedian(offsetSamples.map(sample => sample[playerIndex])),
  );
  return Math.max(...offsetsMs) - Math.min(...offsetsMs);
}

/**
 * Decides when the players must be synchronized again. A correction is an audible gap, so the
 * cooldown after it doubles for as long as corrections do not help.
 */
export class DriftMeter {
  private samples: number[][] = [];
  private readonly measurementsMs: number[] = [];
  private correctionCount = 0;
  private cooldownMs = MIN_COOLDOWN_MS;
  private cooldownEndMs = 0;

  discardSamples(): void {
    this.samples = [];
  }

  /** Returns true if the caller must synchronize the players. */
  addSample(positionsMs: number[], timestampMs: number): boolean {
    if (this.samples[0]?.length !== positionsMs.length) {
      this.discardSamples();
    }
    this.samples.push(positionsMs);
    if (this.samples.length < WINDOW_SAMPLE_COUNT) {
      return false;
    }
    const driftMs = calculateDriftMs(this.samples);
    this.measurementsMs.push(driftMs);
    this.discardSamples();
    if (driftMs <= MAX_DRIFT_MS) {
      this.cooldownMs = MIN_COOLDOWN_MS;
      return false;
    }
    if (timestampMs < this.cooldownEndMs) {
      return false;
    }
    this.cooldownEndMs = timestampMs + this.cooldownMs;
    this.cooldownMs *= 2;
    this.correctionCount++;
    return true;
  }

  /** Returns null before the first measurement. */
  getSummary(): DriftSummary | null {
    const { measurementsMs, correctionCount } = this;
    return measurementsMs.length === 0
      ? null
      : {
          medianDriftMs: Math.round(calculateMedian(measurementsMs)),
          maxDriftMs: Math.round(Math.max(...measurementsMs)),
          measurementCount: measurementsMs.length,
          correctionCount,
        };
  }
}
