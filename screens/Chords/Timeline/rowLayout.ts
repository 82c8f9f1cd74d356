import { clampValue } from '../../../model/clamp';

export const ROW_HEIGHT = 104;
export const EXPANDED_ROW_HEIGHT = 184;
export const ROW_GAP = 8;
export const ROW_STEP = ROW_HEIGHT + ROW_GAP;

const EXPANDED_ROW_STEP = EXPANDED_ROW_HEIGHT + ROW_GAP;
const MIN_UPCOMING_ROW_COUNT = 2;

/** Returns the row's extent in the list. expandedIndex is -1 when no row is expanded. */
export function getRowLayout(
  index: number,
  expandedIndex: number,
): { index: number; offset: number; length: number } {
  const isAfterExpanded = expandedIndex >= 0 && index > expandedIndex;
  return {
    index,
    offset:
      index * ROW_STEP + (isAfterExpanded ? EXPANDED_ROW_STEP - ROW_STEP : 0),
    length: index === expandedIndex ? EXPANDED_ROW_STEP : ROW_STEP,
  };
}

/** Returns the scroll offset that shows a row, the next two, and the previous one if it fits. */
export function calculateFollowOffset(
  index: number,
  viewportHeight: number,
  contentHeight: number,
): number {
  const spareHeight =
    viewportHeight - EXPANDED_ROW_STEP - MIN_UPCOMING_ROW_COUNT * ROW_STEP;
  const topIndex = spareHeight >= ROW_STEP ? index - 1 : index;
  const maxOffset = Math.max(contentHeight - viewportHeight, 0);
  return clampValue(topIndex * ROW_STEP, 0, maxOffset);
}
