import { createBeatGrid, resolveMetronomeTiming } from '../../model/beatGrid';

const SONG = { bpm: 120, beatOffsetMs: 250, durationMs: 5000 };
const NO_BEATS = { beatTimesMs: [], downbeatTimesMs: [] };

/** Returns 200 detected beats, each at its time on SONG's grid plus an error. */
function createBeats(getErrorMs: (index: number) => number) {
  const beatTimesMs = Array.from(
    { length: 200 },
    (_, index) => 250 + 500 * index + getErrorMs(index),
  );
  return { beatTimesMs, downbeatTimesMs: [] };
}

function getBarIndexes(downbeatTimesMs: number[]) {
  const grid = createBeatGrid(SONG, { ...NO_BEATS, downbeatTimesMs }, null);
  return grid.beats.map(beat => beat.indexInBar);
}

describe('resolveMetronomeTiming', () => {
  it('preselects steady for beats that only jitter around the grid', () => {
    const beats = createBeats(index => (index % 2 === 0 ? 25 : -25));

    expect(resolveMetronomeTiming(SONG, beats, null)).toBe('steady');
  });

  it('preselects steady when only the last bars slow down', () => {
    const beats = createBeats(index => Math.max(index - 190, 0) * 20);

    expect(resolveMetronomeTiming(SONG, beats, null)).toBe('steady');
  });

  it('preselects follow when the tempo varies', () => {
    const beats = createBeats(index => 120 * Math.sin(index / 20));

    expect(resolveMetronomeTiming(SONG, beats, null)).toBe('follow');
  });

  it('prefers the chosen timing', () => {
    const beats = createBeats(index => 120 * Math.sin(index / 20));

    expect(resolveMetronomeTiming(SONG, beats, 'steady')).toBe('steady');
  });

  it('is steady when there are no beats to follow', () => {
    expect(resolveMetronomeTiming(SONG, NO_BEATS, 'follow')).toBe('steady');
  });
});

describe('createBeatGrid', () => {
  it('runs from beatOffsetMs to the end of the song when steady', () => {
    const song = { ...SONG, durationMs: 1750 };

    const { beats } = createBeatGrid(song, NO_BEATS, 'steady');

    expect(beats.map(beat => beat.timeMs)).toEqual([250, 750, 1250]);
  });

  it('uses the detected beats when following', () => {
    const beatTimesMs = [240, 790, 1310];

    const grid = createBeatGrid(SONG, { ...NO_BEATS, beatTimesMs }, 'follow');

    expect(grid.beats.map(beat => beat.timeMs)).toEqual(beatTimesMs);
  });

  it('continues the meter before the first downbeat and after the last', () => {
    expect(getBarIndexes([770, 2230])).toEqual([2, 0, 1, 2, 0, 1, 2, 0, 1, 2]);
  });

  it('keeps a bar of irregular length', () => {
    expect(getBarIndexes([250, 1250, 2750, 3750])).toEqual([
      0, 1, 0, 1, 2, 0, 1, 0, 1, 0,
    ]);
  });

  it('throws without a bpm', () => {
    expect(() =>
      createBeatGrid({ ...SONG, bpm: null }, NO_BEATS, null),
    ).toThrow('requires a bpm');
  });
});
