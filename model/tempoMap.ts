import type { BeatGrid } from './beatGrid';

/** A grid of quarter notes from the first sample of the stems, as music software needs it. */
export interface TempoMap {
  /** The time of each beat. The first is 0. */
  beatTimesMs: number[];
  /** The beat index at which each bar starts. The first is 0. */
  barStartIndexes: number[];
}

/** Appends the beats up to endMs, evenly spaced at about intervalMs. */
function appendBeats(
  beatTimesMs: number[],
  endMs: number,
  intervalMs: number,
): void {
  const startMs = beatTimesMs[beatTimesMs.length - 1];
  const beatCount = Math.max(Math.round((endMs - startMs) / intervalMs), 1);
  for (let index = 1; index <= beatCount; index++) {
    beatTimesMs.push(startMs + ((endMs - startMs) * index) / beatCount);
  }
}

/** Appends full bars, and then a shorter one if needed, so that a bar starts at downbeatIndex. */
function appendBars(
  barStartIndexes: number[],
  downbeatIndex: number,
  beatsPerBar: number,
): void {
  let barStart = barStartIndexes[barStartIndexes.length - 1];
  while (barStart < downbeatIndex) {
    barStart = Math.min(barStart + beatsPerBar, downbeatIndex);
    barStartIndexes.push(barStart);
  }
}

/** Extends grid over the time before and between its beats, and beyond endMs. */
export function createTempoMap(grid: BeatGrid, endMs: number): TempoMap {
  const { beats, beatsPerBar, averageIntervalMs } = grid;
  const beatTimesMs = [0];
  const barStartIndexes = [0];
  for (const { timeMs, indexInBar } of beats) {
    // An earlier beat becomes beat 0, since music software limits the tempo of a lead-in beat.
    if (timeMs >= averageIntervalMs / 2) {
      appendBeats(beatTimesMs, timeMs, averageIntervalMs);
    }
    if (indexInBar === 0) {
      appendBars(barStartIndexes, beatTimesMs.length - 1, beatsPerBar);
    }
  }
  while (beatTimesMs[beatTimesMs.length - 1] <= endMs) {
    beatTimesMs.push(beatTimesMs[beatTimesMs.length - 1] + averageIntervalMs);
  }
  return { beatTimesMs, barStartIndexes };
}

/** Returns the fractional beat index of timeMs, which must be before the last beat. */
export function calculateBeatPosition(
  { beatTimesMs }: TempoMap,
  timeMs: number,
): number {
  const index = beatTimesMs.findIndex(beatMs => beatMs > timeMs) - 1;
  const intervalMs = beatTimesMs[index + 1] - beatTimesMs[index];
  return index + (timeMs - beatTimesMs[index]) / intervalMs;
}
