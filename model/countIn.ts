import type { Beat, BeatGrid } from './beatGrid';
import { calculateMedian } from './statistics';

/** Times are real time, measured from the first click. */
export interface CountIn {
  beats: Beat[];
  /** When the stems start. */
  songStartMs: number;
}

const TEMPO_WINDOW_BEAT_COUNT = 8;

/** Returns the beat interval of the passage that starts at beatIndex. */
function calculateLocalIntervalMs(grid: BeatGrid, beatIndex: number): number {
  const beats = grid.beats.slice(
    beatIndex,
    beatIndex + TEMPO_WINDOW_BEAT_COUNT,
  );
  const intervalsMs = beats
    .slice(1)
    .map((beat, index) => beat.timeMs - beats[index].timeMs);
  return intervalsMs.length > 0
    ? calculateMedian(intervalsMs)
    : grid.averageIntervalMs;
}

/**
 * Returns the barCount bars that lead to the first beat at or after positionMs. They continue
 * the song's pulse and bar position backwards, also before the start of the song.
 */
export function planCountIn(
  grid: BeatGrid,
  positionMs: number,
  barCount: number,
  speed: number,
): CountIn {
  const { beats, beatsPerBar } = grid;
  const nextIndex = beats.findIndex(beat => beat.timeMs >= positionMs);
  const anchorIndex = nextIndex === -1 ? beats.length - 1 : nextIndex;
  const anchor = beats[anchorIndex];
  const intervalMs = calculateLocalIntervalMs(grid, anchorIndex);
  const beatCount = barCount * beatsPerBar;
  // Beat numbers are relative to anchor. The entry differs from it only outside the grid.
  const entryNumber = Math.ceil((positionMs - anchor.timeMs) / intervalMs);
  const firstNumber = entryNumber - beatCount;
  const firstRemainder = (anchor.indexInBar + firstNumber) % beatsPerBar;
  const firstClickMs = anchor.timeMs + firstNumber * intervalMs;
  return {
    beats: Array.from({ length: beatCount }, (_, index) => ({
      timeMs: (index * intervalMs) / speed,
      indexInBar: (firstRemainder + beatsPerBar + index) % beatsPerBar,
    })),
    songStartMs: (positionMs - firstClickMs) / speed,
  };
}
