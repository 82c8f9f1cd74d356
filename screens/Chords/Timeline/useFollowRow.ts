import { type RefObject, useEffect, useRef, useState } from 'react';
import {
  type FlatList,
  type ScrollViewProps,
  useWindowDimensions,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { clampValue } from '../../../model/clamp';
import { calculateFollowOffset, ROW_STEP } from './rowLayout';

/** Upper bound of the platforms' scroll animations. */
const SCROLL_DURATION_MS = 600;
const MAX_OFFSET_ERROR = 1.5 * ROW_STEP;

interface FollowProps<Item> extends ScrollViewProps {
  ref: RefObject<FlatList<Item> | null>;
  initialNumToRender: number;
  initialScrollIndex: number;
}

/** Returns list props that keep the row at index in view while isFollowing is true. */
export function useFollowRow<Item>(
  index: number,
  rowCount: number,
  isFollowing: boolean,
  onUserScroll: () => void,
): FollowProps<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const currentOffset = useRef(0);
  const scrollEndTimeMs = useRef(Infinity);
  const initialNumToRender = Math.floor(
    useWindowDimensions().height / ROW_STEP,
  );
  // FlatList renders no row above this index until it scrolls, which a short list never does.
  const [initialScrollIndex] = useState(
    clampValue(index - 1, 0, Math.max(rowCount - initialNumToRender, 0)),
  );
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isActive = isFollowing && viewportHeight > 0 && contentHeight > 0;
  const offset = calculateFollowOffset(index, viewportHeight, contentHeight);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isActive) {
      const isNear = Math.abs(offset - currentOffset.current) < viewportHeight;
      scrollEndTimeMs.current = Date.now() + SCROLL_DURATION_MS;
      listRef.current?.scrollToOffset({
        offset,
        animated: isNear && !isMotionReduced,
      });
    }
  }, [isActive, isMotionReduced, offset, viewportHeight]);

  return {
    ref: listRef,
    initialNumToRender,
    initialScrollIndex,
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_, height) => setContentHeight(height),
    onScrollBeginDrag: onUserScroll,
    // Screen readers, keyboards and mouse wheels scroll without a drag event.
    onScroll: event => {
      currentOffset.current = event.nativeEvent.contentOffset.y;
      const offsetError = Math.abs(currentOffset.current - offset);
      const hasScrollEnded = Date.now() > scrollEndTimeMs.current;
      if (isActive && hasScrollEnded && offsetError > MAX_OFFSET_ERROR) {
        onUserScroll();
      }
    },
  };
}
