import { clampValue } from './clamp';
import type { MixState, SavedLoop } from './mix';

const MIN_LOOP_DURATION_MS = 500;
export const MAX_LOOP_NAME_LENGTH = 40;
const DEFAULT_BAR_COUNT = 4;
const DEFAULT_LOOP_DURATION_MS = 10_000;
/** A time this far from every beat lies in a passage without beats, and is not snapped. */
const MAX_SNAP_DISTANCE_MS = 1000;

export interface LoopRange {
  startMs: number;
  endMs: number;
}

export type LoopEdge = keyof LoopRange;

export const LOOP_EDGES: LoopEdge[] = ['startMs', 'endMs'];

export interface LoopConstraints {
  /** Duration of the song. */
  durationMs: number;
  /** The beats that an edge snaps to; empty when snapping is off. */
  snapTimesMs: number[];
}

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

/** Returns the beat nearest to timeMs, or timeMs if there is none nearby. */
function snapToBeat(timeMs: number, beatTimesMs: number[]): number {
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

/** Moves one edge towards timeMs, as far as the song and the other edge allow. */
export function moveLoopEdge(
  range: LoopRange,
  edge: LoopEdge,
  timeMs: number,
  { durationMs, snapTimesMs }: LoopConstraints,
): LoopRange {
  'worklet';
  const [minMs, maxMs] =
    edge === 'startMs'
      ? [0, range.endMs - MIN_LOOP_DURATION_MS]
      : [range.startMs + MIN_LOOP_DURATION_MS, durationMs];
  const edgeMs = snapToBeat(
    clampValue(Math.round(timeMs), minMs, maxMs),
    snapTimesMs.filter(beatMs => beatMs >= minMs && beatMs <= maxMs),
  );
  return { ...range, [edge]: edgeMs };
}

/** Sets one edge to timeMs. If that passes the other edge, the other moves to its end of the song. */
export function markLoopEdge(
  range: LoopRange | null,
  edge: LoopEdge,
  timeMs: number,
  constraints: LoopConstraints,
): LoopRange {
  const keepsOtherEdge =
    range !== null &&
    (edge === 'startMs'
      ? timeMs <= range.endMs - MIN_LOOP_DURATION_MS
      : timeMs >= range.startMs);
  return moveLoopEdge(
    keepsOtherEdge ? range : { startMs: 0, endMs: constraints.durationMs },
    edge,
    timeMs,
    constraints,
  );
}

/** Moves one edge by deltaMs or, when snapping, to the next beat in that direction. */
export function stepLoopEdge(
  range: LoopRange,
  edge: LoopEdge,
  deltaMs: number,
  constraints: LoopConstraints,
): LoopRange {
  const edgeMs = range[edge];
  const adjacentBeatMs =
    deltaMs > 0
      ? constraints.snapTimesMs.find(beatMs => beatMs > edgeMs)
      : constraints.snapTimesMs.filter(beatMs => beatMs < edgeMs).pop();
  const timeMs = adjacentBeatMs ?? edgeMs + deltaMs;
  return moveLoopEdge(range, edge, timeMs, constraints);
}

export function snapLoop(
  range: LoopRange,
  constraints: LoopConstraints,
): LoopRange {
  return LOOP_EDGES.reduce(
    (snapped, edge) => moveLoopEdge(snapped, edge, range[edge], constraints),
    range,
  );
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

/** Returns the loop that starts when the loop is switched on before one has been set. */
export function createDefaultLoop(
  downbeatTimesMs: number[],
  positionMs: number,
  durationMs: number,
): LoopRange {
  return downbeatTimesMs.length > 0
    ? createBarLoop(downbeatTimesMs, positionMs, DEFAULT_BAR_COUNT, durationMs)
    : { startMs: positionMs, endMs: positionMs + DEFAULT_LOOP_DURATION_MS };
}

/** Returns the number of bars in range, or null unless both edges are downbeats. */
export function countLoopBars(
  { startMs, endMs }: LoopRange,
  downbeatTimesMs: number[],
): number | null {
  const startIndex = downbeatTimesMs.indexOf(startMs);
  const endIndex = downbeatTimesMs.indexOf(endMs);
  return startIndex >= 0 && endIndex >= 0 ? endIndex - startIndex : null;
}

/** Returns the first of "Loop 1", "Loop 2", ... that no saved loop has as its name. */
export function suggestLoopName(savedLoops: SavedLoop[]): string {
  const names = new Set(savedLoops.map(({ name }) => name));
  let loopNumber = 1;
  while (names.has(`Loop ${loopNumber}`)) {
    loopNumber++;
  }
  return `Loop ${loopNumber}`;
}
