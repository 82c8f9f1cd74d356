import type { LoopEdge, LoopRange } from './loop';

export type DragTarget = LoopEdge | 'playhead' | 'viewport';

export interface TimelineTouch {
  timeMs: number;
  /** The largest distance from timeMs at which a marker is hit. */
  toleranceMs: number;
  /** Whether the touch is at the height of the loop handles. */
  isInHandleRow: boolean;
  positionMs: number;
  loopRange: LoopRange | null;
  isZoomed: boolean;
}

/** Returns what a drag moves. Where markers overlap, a loop edge takes priority in the handle row only. */
export function findDragTarget({
  timeMs,
  toleranceMs,
  isInHandleRow,
  positionMs,
  loopRange,
  isZoomed,
}: TimelineTouch): DragTarget {
  'worklet';
  const isPlayheadHit = Math.abs(positionMs - timeMs) <= toleranceMs;
  if (loopRange && (isInHandleRow || !isPlayheadHit)) {
    const midpointMs = (loopRange.startMs + loopRange.endMs) / 2;
    const nearestEdge = timeMs < midpointMs ? 'startMs' : 'endMs';
    if (Math.abs(loopRange[nearestEdge] - timeMs) <= toleranceMs) {
      return nearestEdge;
    }
  }
  return isZoomed && !isPlayheadHit ? 'viewport' : 'playhead';
}
