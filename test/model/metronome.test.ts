import { createBeatGrid } from '../../model/beatGrid';
import { calculateMetronomeGain, scheduleClicks } from '../../model/metronome';
import { DEFAULT_MIX, type MetronomeSubdivision } from '../../model/mix';

/** Returns the click kinds by time for six beats at 120 bpm. */
function getClicks(
  subdivision: MetronomeSubdivision,
  downbeatTimesMs: number[],
) {
  const grid = createBeatGrid(
    { bpm: 120, beatOffsetMs: 0, durationMs: 3000 },
    { beatTimesMs: [], downbeatTimesMs },
    'steady',
  );
  return Object.fromEntries(
    scheduleClicks(grid, subdivision).map(({ timeMs, kind }) => [timeMs, kind]),
  );
}

describe('scheduleClicks', () => {
  it('accents the downbeats', () => {
    expect(getClicks('beat', [0, 2000])).toEqual({
      0: 'downbeat',
      500: 'beat',
      1000: 'beat',
      1500: 'beat',
      2000: 'downbeat',
      2500: 'beat',
    });
  });

  it('accents nothing when no downbeat was detected', () => {
    expect(Object.values(getClicks('beat', []))).toEqual(Array(6).fill('beat'));
  });

  it('clicks on beats 1 and 3 at half, also after a pickup', () => {
    expect(getClicks('half', [500, 2500])).toEqual({
      500: 'downbeat',
      1500: 'beat',
      2500: 'downbeat',
    });
  });

  it('clicks on the downbeats of a waltz at half', () => {
    expect(getClicks('half', [0, 1500])).toEqual({
      0: 'downbeat',
      1500: 'downbeat',
    });
  });

  it('adds a click between the beats at double', () => {
    expect(getClicks('double', [0, 2000])).toMatchObject({
      0: 'downbeat',
      250: 'offbeat',
      500: 'beat',
      750: 'offbeat',
    });
  });
});

describe('calculateMetronomeGain', () => {
  it.each([
    [0, 100, 0],
    [100, 100, 0.8],
    [125, 100, 1],
    [125, 50, 0.5],
  ])(
    'maps volume %i at master volume %i to %d',
    (metronomeVolume, masterVolume, expectedGain) => {
      const mix = { ...DEFAULT_MIX, metronomeVolume, masterVolume };

      expect(calculateMetronomeGain(mix)).toBe(expectedGain);
    },
  );
});
