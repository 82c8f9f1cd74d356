import { clampValue } from './clamp';
import type { MixState } from './mix';

export const MIN_LOOP_DURATION_MS = 500;
/** A time this far from every beat lies in a passage without beats, and is not snapped. */
const MAX_SNAP_DISTANCE_MS = 1000;

export interface LoopRange {
  startMs: number;
  endMs: number;
}

export type LoopEdge = keyof LoopRange;

/** Returns the mix's loop, whether it is on or off, or null if none has been set. */
export function getLoopRange({
  loopStartMs,
  loopEndMs,
}: Pick<MixState, 'loopStartMs' | 'loopEndMs'>): LoopRange | null {
  return loopEndMs - loopStartMs >= MIN_LOOP_DURATION_MS
    ? { startMs: loopStartMs, endMs: loopEndMs }
    : null;
}

/** Returns range in whole milliseconds, within the song and extended to the minimum duration. */
export function constrainLoop(range: LoopRange, durationMs: number): LoopRange {
  const maxStartMs = Math.max(durationMs - MIN_LOOP_DURATION_MS, 0);
  const startMs = clampValue(Math.round(range.startMs), 0, maxStartMs);
  const endMs = clampValue(
    Math.round(range.endMs),
    startMs + MIN_LOOP_DURATION_MS,
    durationMs,
  );
  return { startMs, endMs };
}

/** Moves one edge towards timeMs, as far as the song and the other edge allow. */
export function moveLoopEdge(
  { startMs, endMs }: LoopRange,
  edge: LoopEdge,
  timeMs: number,
  durationMs: number,
): LoopRange {
  'worklet';
  return edge === 'startMs'
    ? { startMs: clampValue(timeMs, 0, endMs - MIN_LOOP_DURATION_MS), endMs }
    : {
        startMs,
        endMs: clampValue(timeMs, startMs + MIN_LOOP_DURATION_MS, durationMs),
      };
}

/** Sets one edge to timeMs. If that passes the other edge, the other moves to its end of the song. */
export function markLoopEdge(
  range: LoopRange | null,
  edge: LoopEdge,
  timeMs: number,
  durationMs: number,
): LoopRange {
  const { startMs = 0, endMs = durationMs } = range ?? {};
  return constrainLoop(
    edge === 'startMs'
      ? { startMs: timeMs, endMs: timeMs < endMs ? endMs : durationMs }
      : { startMs: timeMs >= startMs ? startMs : 0, endMs: timeMs },
    durationMs,
  );
}

/** Returns the beat nearest to timeMs, or timeMs if there is none nearby. */
export function snapToBeat(timeMs: number, beatTimesMs: number[]): number {
  'worklet';
  let snappedMs = timeMs;
  let minDistanceMs = MAX_SNAP_DISTANCE_MS;
  for (const beatMs of beatTimesMs) {
    const distanceMs = Math.abs(beatMs - timeMs);
    if (distanceMs < minDistanceMs) {
      snappedMs = beatMs;
      minDistanceMs = distanceMs;
    }
  }
  return snappedMs;
}

/** Returns barCount bars, from the bar that contains positionMs. downbeatTimesMs must not be empty. */
export function createBarLoop(
  downbeatTimesMs: number[],
  positionMs: number,
  barCount: number,
  durationMs: number,
): LoopRange {
  const startedBarCount = downbeatTimesMs.filter(
    downbeatMs => downbeatMs <= positionMs,
  ).length;
  const barIndex = Math.max(startedBarCount - 1, 0);
  return {
    startMs: downbeatTimesMs[barIndex],
    endMs: downbeatTimesMs[barIndex + barCount] ?? durationMs,
  };
}
