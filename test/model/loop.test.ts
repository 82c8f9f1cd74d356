import {
  constrainLoop,
  countLoopBars,
  createBarLoop,
  createDefaultLoop,
  getLoopRange,
  markLoopEdge,
  moveLoopEdge,
  snapLoop,
  stepLoopEdge,
  suggestLoopName,
} from '../../model/loop';

const DURATION_MS = 60_000;
const DOWNBEAT_TIMES_MS = [1000, 3000, 5000, 7000, 9000, 11_000];
const NO_SNAPPING = { durationMs: DURATION_MS, snapTimesMs: [] };
/** 150 BPM for 30 seconds: one beat is shorter than the shortest loop. */
const SNAPPING = {
  durationMs: DURATION_MS,
  snapTimesMs: Array.from({ length: 76 }, (_, index) => index * 400),
};

function createRange(startMs: number, endMs: number) {
  return { startMs, endMs };
}

const RANGE = createRange(10_000, 20_000);

describe('getLoopRange', () => {
  it.each([
    [0, 0, null],
    [1000, 1499, null],
    [1000, 1500, createRange(1000, 1500)],
  ])('converts %d to %d ms to %j', (loopStartMs, loopEndMs, expected) => {
    expect(getLoopRange({ loopStartMs, loopEndMs })).toEqual(expected);
  });
});

describe('constrainLoop', () => {
  it.each([
    ['rounds to milliseconds', createRange(0.6, 999.4), createRange(1, 999)],
    ['extends a short loop', createRange(1000, 1100), createRange(1000, 1500)],
    ['clamps to the song', createRange(-5, 70_000), createRange(0, 60_000)],
    [
      'extends backwards at the end',
      createRange(59_900, 60_000),
      createRange(59_500, 60_000),
    ],
  ])('%s', (_, range, expected) => {
    expect(constrainLoop(range, DURATION_MS)).toEqual(expected);
  });
});

describe('moveLoopEdge', () => {
  it.each([
    ['startMs', 12_345, 12_345],
    ['startMs', -100, 0],
    ['startMs', 25_000, 19_500],
    ['endMs', 5000, 10_500],
    ['endMs', 70_000, 60_000],
  ] as const)(
    'moves %s towards %d ms, to %d ms',
    (edge, timeMs, expectedMs) => {
      expect(moveLoopEdge(RANGE, edge, timeMs, NO_SNAPPING)).toEqual({
        ...RANGE,
        [edge]: expectedMs,
      });
    },
  );

  it('snaps to the nearest beat', () => {
    expect(moveLoopEdge(RANGE, 'endMs', 12_345, SNAPPING).endMs).toBe(12_400);
  });

  it('skips a beat that would make the loop too short', () => {
    expect(moveLoopEdge(RANGE, 'endMs', 10_400, SNAPPING).endMs).toBe(10_800);
  });

  it('does not snap in a passage without beats', () => {
    expect(moveLoopEdge(RANGE, 'endMs', 45_678, SNAPPING).endMs).toBe(45_678);
  });
});

describe('markLoopEdge', () => {
  it.each([
    [null, 'startMs', 5000, createRange(5000, 60_000)],
    [null, 'endMs', 5000, createRange(0, 5000)],
    [RANGE, 'startMs', 15_000, createRange(15_000, 20_000)],
    [RANGE, 'startMs', 30_000, createRange(30_000, 60_000)],
    [RANGE, 'endMs', 5000, createRange(0, 5000)],
    [RANGE, 'endMs', 10_000, createRange(10_000, 10_500)],
  ] as const)(
    'in %j, marks %s at %d ms as %j',
    (range, edge, timeMs, expected) => {
      expect(markLoopEdge(range, edge, timeMs, NO_SNAPPING)).toEqual(expected);
    },
  );

  it('marks the start exactly when it is just before the previous end', () => {
    expect(markLoopEdge(RANGE, 'startMs', 19_900, NO_SNAPPING)).toEqual(
      createRange(19_900, 60_000),
    );
  });
});

describe('stepLoopEdge', () => {
  it('moves by deltaMs without snapping', () => {
    expect(stepLoopEdge(RANGE, 'startMs', -100, NO_SNAPPING).startMs).toBe(
      9900,
    );
  });

  it.each([
    [100, 20_400],
    [-100, 19_600],
  ])('moves to the adjacent beat for deltaMs %d', (deltaMs, expectedMs) => {
    expect(stepLoopEdge(RANGE, 'endMs', deltaMs, SNAPPING).endMs).toBe(
      expectedMs,
    );
  });
});

describe('snapLoop', () => {
  it('moves both edges to beats', () => {
    expect(snapLoop(createRange(1150, 2950), SNAPPING)).toEqual(
      createRange(1200, 2800),
    );
  });
});

describe('createBarLoop', () => {
  it.each([
    ['starts with the bar at the position', 4999, createRange(3000, 7000)],
    ['assigns a downbeat to its own bar', 5000, createRange(5000, 9000)],
    ['starts with the first bar during a pickup', 200, createRange(1000, 5000)],
    ['ends with the song after the last bar', 9500, createRange(9000, 12_000)],
  ])('%s', (_, positionMs, expected) => {
    expect(createBarLoop(DOWNBEAT_TIMES_MS, positionMs, 2, 12_000)).toEqual(
      expected,
    );
  });
});

describe('createDefaultLoop', () => {
  it('returns four bars', () => {
    expect(createDefaultLoop(DOWNBEAT_TIMES_MS, 1500, DURATION_MS)).toEqual(
      createRange(1000, 9000),
    );
  });

  it('returns ten seconds in a song without bars', () => {
    expect(createDefaultLoop([], 1500, DURATION_MS)).toEqual(
      createRange(1500, 11_500),
    );
  });
});

describe('countLoopBars', () => {
  it.each([
    [createRange(3000, 9000), 3],
    [createRange(3000, 9100), null],
  ])('counts %j as %j', (range, expected) => {
    expect(countLoopBars(range, DOWNBEAT_TIMES_MS)).toBe(expected);
  });
});

describe('suggestLoopName', () => {
  it('returns the first unused number', () => {
    const savedLoops = ['Loop 1', 'Solo', 'Loop 3'].map(name => ({
      id: name,
      name,
      ...RANGE,
    }));

    expect(suggestLoopName(savedLoops)).toBe('Loop 2');
  });
});
