import { clampValue } from '../model/clamp';
import { calculateMedian } from '../model/statistics';

const SAMPLE_COUNT = 5;

/** The median of the latest measurements of a latency, limited to maxMs. */
export class LatencyEstimate {
  private samplesMs: number[] = [];

  constructor(
    private readonly initialMs: number,
    private readonly maxMs: number,
  ) {}

  addSample(latencyMs: number): void {
    this.samplesMs = [...this.samplesMs, latencyMs].slice(-SAMPLE_COUNT);
  }

  getLatencyMs(): number {
    return this.samplesMs.length === 0
      ? this.initialMs
      : clampValue(calculateMedian(this.samplesMs), 0, this.maxMs);
  }
}
