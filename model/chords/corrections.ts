import type { ChordEvent } from '../analysis';

export type TimedChord = Pick<ChordEvent, 'startMs' | 'endMs' | 'symbol'>;

/** Corrected symbols at sounding pitch, by correction key. */
export type Corrections = Record<string, string>;

/** Identifies a detection by its content, so a new analysis inherits no unrelated correction. */
export function getCorrectionKey({
  startMs,
  endMs,
  symbol,
}: TimedChord): string {
  return `${startMs}-${endMs} ${symbol}`;
}

/** Returns one chord for each of detections, with its corrected symbol. */
export function applyCorrections(
  detections: TimedChord[],
  corrections: Corrections,
): TimedChord[] {
  return detections.map(detection => ({
    startMs: detection.startMs,
    endMs: detection.endMs,
    symbol: corrections[getCorrectionKey(detection)] ?? detection.symbol,
  }));
}
