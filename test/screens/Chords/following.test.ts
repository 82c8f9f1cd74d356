import { act, renderHook } from '@testing-library/react-native';
import type { FlatList } from 'react-native';
import {
  calculateFollowOffset,
  getRowLayout,
  ROW_STEP,
} from '../../../screens/Chords/Timeline/rowLayout';
import { useFollowRow } from '../../../screens/Chords/Timeline/useFollowRow';

const VIEWPORT_HEIGHT = 600;
const ROW_COUNT = 100;
const CONTENT_HEIGHT = ROW_COUNT * ROW_STEP;

function renderFollowedList() {
  const list = {
    offset: 0,
    wasScrolledByUser: false,
    scrollToOffset({ offset }: { offset: number }) {
      list.offset = offset;
    },
  };
  const { result, rerender } = renderHook(
    ({ index, isFollowing }: { index: number; isFollowing: boolean }) =>
      useFollowRow(
        index,
        ROW_COUNT,
        isFollowing,
        () => (list.wasScrolledByUser = true),
      ),
    { initialProps: { index: 10, isFollowing: true } },
  );
  result.current.ref.current = list as unknown as FlatList;
  act(() => {
    result.current.onLayout!({
      nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
    } as never);
    result.current.onContentSizeChange!(390, CONTENT_HEIGHT);
  });
  const emitScroll = (y: number) =>
    result.current.onScroll!({
      nativeEvent: { contentOffset: { y } },
    } as never);
  return { list, rerender, emitScroll };
}

beforeEach(() => jest.useFakeTimers());

describe('useFollowRow', () => {
  it('scrolls to the row before the current one', () => {
    const { list, rerender } = renderFollowedList();

    rerender({ index: 11, isFollowing: true });

    expect(list.offset).toBe(getRowLayout(10, 11).offset);
  });

  it('does not scroll while isFollowing is false', () => {
    const { list, rerender } = renderFollowedList();

    rerender({ index: 11, isFollowing: false });

    expect(list.offset).toBe(getRowLayout(9, 10).offset);
  });

  it('ignores the scroll events of its own animation', () => {
    const { list, emitScroll } = renderFollowedList();

    emitScroll(0);

    expect(list.wasScrolledByUser).toBe(false);
  });

  it('detects a later scroll that has no drag event', () => {
    const { list, emitScroll } = renderFollowedList();
    jest.advanceTimersByTime(1000);

    emitScroll(0);

    expect(list.wasScrolledByUser).toBe(true);
  });
});

describe('calculateFollowOffset', () => {
  it('omits the previous row in a short viewport', () => {
    expect(calculateFollowOffset(10, 430, CONTENT_HEIGHT)).toBe(10 * ROW_STEP);
  });

  it('stops at the end of the content', () => {
    expect(calculateFollowOffset(99, VIEWPORT_HEIGHT, CONTENT_HEIGHT)).toBe(
      CONTENT_HEIGHT - VIEWPORT_HEIGHT,
    );
  });
});
