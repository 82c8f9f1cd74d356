import { findDragTarget } from '../../model/timelineDrag';

const TOUCH = {
  timeMs: 5000,
  toleranceMs: 1000,
  isInHandleRow: true,
  positionMs: 0,
  loopRange: { startMs: 10_000, endMs: 10_500 },
  isZoomed: false,
};

describe('findDragTarget', () => {
  it.each([
    ['playhead', 'on an unzoomed timeline', {}],
    ['viewport', 'on a zoomed timeline', { isZoomed: true }],
    [
      'playhead',
      'on the zoomed playhead',
      { isZoomed: true, positionMs: 5500 },
    ],
    ['startMs', 'on the left of a narrow loop', { timeMs: 10_200 }],
    ['endMs', 'on the right of a narrow loop', { timeMs: 10_300 }],
    [
      'startMs',
      'on a handle at the playhead',
      { timeMs: 10_000, positionMs: 10_000 },
    ],
    [
      'playhead',
      'above a handle at the playhead',
      { timeMs: 10_000, positionMs: 10_000, isInHandleRow: false },
    ],
  ])('returns %s for a touch %s', (expected, _, changes) => {
    expect(findDragTarget({ ...TOUCH, ...changes })).toBe(expected);
  });
});
