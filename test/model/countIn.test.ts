import { createBeatGrid } from '../../model/beatGrid';
import { type CountIn, planCountIn } from '../../model/countIn';

const SONG = { bpm: 120, beatOffsetMs: 0, durationMs: 60_000 };

function createSteadyGrid(beatOffsetMs: number, beatsPerBar = 4) {
  const downbeatTimesMs = [beatOffsetMs, beatOffsetMs + 500 * beatsPerBar];
  return createBeatGrid(
    { ...SONG, beatOffsetMs },
    { beatTimesMs: [], downbeatTimesMs },
    'steady',
  );
}

const getTimesMs = ({ beats }: CountIn) => beats.map(beat => beat.timeMs);
const getBarIndexes = ({ beats }: CountIn) =>
  beats.map(beat => beat.indexInBar);

describe('planCountIn', () => {
  it('counts one bar before a downbeat', () => {
    const countIn = planCountIn(createSteadyGrid(0), 8000, 1, 1);

    expect(getTimesMs(countIn)).toEqual([0, 500, 1000, 1500]);
    expect(getBarIndexes(countIn)).toEqual([0, 1, 2, 3]);
    expect(countIn.songStartMs).toBe(2000);
  });

  it('counts two bars in the meter of the song', () => {
    const countIn = planCountIn(createSteadyGrid(0, 3), 0, 2, 1);

    expect(getBarIndexes(countIn)).toEqual([0, 1, 2, 0, 1, 2]);
  });

  it('counts at the playback speed', () => {
    const countIn = planCountIn(createSteadyGrid(0), 0, 1, 0.5);

    expect(getTimesMs(countIn)).toEqual([0, 1000, 2000, 3000]);
    expect(countIn.songStartMs).toBe(4000);
  });

  it('starts the song early by the time before its first beat', () => {
    const countIn = planCountIn(createSteadyGrid(180), 0, 1, 1);

    expect(countIn.songStartMs).toBe(2000 - 180);
  });

  it('keeps the bar position when playback starts within a bar', () => {
    const countIn = planCountIn(createSteadyGrid(0), 8900, 1, 1);

    expect(getBarIndexes(countIn)).toEqual([2, 3, 0, 1]);
    expect(countIn.songStartMs).toBe(1900);
  });

  it('continues the pulse backwards through an introduction without beats', () => {
    const countIn = planCountIn(createSteadyGrid(20_200), 0, 1, 1);

    expect(getBarIndexes(countIn)).toEqual([0, 1, 2, 3]);
    expect(countIn.songStartMs).toBe(1800);
  });

  it('uses the tempo of the passage when following the song', () => {
    const beatTimesMs = [0, 500, 1000, 1600, 2200, 2800];
    const beats = { beatTimesMs, downbeatTimesMs: [] };
    const grid = createBeatGrid(SONG, beats, 'follow');

    expect(getTimesMs(planCountIn(grid, 1000, 1, 1))).toEqual([
      0, 600, 1200, 1800,
    ]);
  });
});
