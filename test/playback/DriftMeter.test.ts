import { DriftMeter } from '../../playback/DriftMeter';

/** Samples three players five times a second, and returns the seconds of the corrections. */
function getCorrectionTimes(
  durationSeconds: number,
  getLagMs: (sampleIndex: number) => number,
) {
  const meter = new DriftMeter();
  const correctionTimes = [];
  for (let index = 0; index < 5 * durationSeconds; index++) {
    const timeMs = 200 * index;
    if (meter.addSample([timeMs, timeMs, timeMs - getLagMs(index)], timeMs)) {
      correctionTimes.push(Math.round(timeMs / 1000));
    }
  }
  return correctionTimes;
}

describe('DriftMeter', () => {
  it('accepts a drift of 10 ms', () => {
    expect(getCorrectionTimes(60, () => 10)).toEqual([]);
  });

  it('corrects a lasting drift of 11 ms', () => {
    expect(getCorrectionTimes(5, () => 11)).toEqual([1]);
  });

  it('ignores outliers', () => {
    const getLagMs = (index: number) => (index % 3 === 0 ? 80 : 2);

    expect(getCorrectionTimes(60, getLagMs)).toEqual([]);
  });

  it('doubles the cooldown while corrections do not help', () => {
    expect(getCorrectionTimes(120, () => 30)).toEqual([1, 12, 33, 74]);
  });
});
