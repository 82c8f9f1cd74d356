import { followPlayhead, zoomViewport } from '../../model/viewport';

const DURATION_MS = 600_000;
const WHOLE_SONG = { startMs: 0, spanMs: DURATION_MS };
const ZOOMED = { startMs: 100_000, spanMs: 10_000 };

describe('zoomViewport', () => {
  it('centres on a visible playhead', () => {
    expect(zoomViewport(WHOLE_SONG, 4, 200_000, DURATION_MS)).toEqual({
      startMs: 125_000,
      spanMs: 150_000,
    });
  });

  it('keeps its centre when the playhead is not visible', () => {
    expect(zoomViewport(ZOOMED, 2, 0, DURATION_MS)).toEqual({
      startMs: 102_500,
      spanMs: 5000,
    });
  });

  it('stays within the song', () => {
    expect(zoomViewport(WHOLE_SONG, 4, 599_000, DURATION_MS).startMs).toBe(
      450_000,
    );
  });

  it('shows at least four seconds', () => {
    expect(zoomViewport(ZOOMED, 100, 0, DURATION_MS).spanMs).toBe(4000);
  });

  it('shows at most the whole song', () => {
    expect(zoomViewport(ZOOMED, 0.001, 0, DURATION_MS)).toEqual(WHOLE_SONG);
  });

  it('returns to the whole song when the factor does not divide its duration', () => {
    const wholeSong = { startMs: 0, spanMs: 60_001 };
    const zoomed = zoomViewport(wholeSong, 4, 0, 60_001);

    expect(zoomViewport(zoomed, 1 / 4, 0, 60_001)).toEqual(wholeSong);
  });
});

describe('followPlayhead', () => {
  it.each([
    ['stays while the playhead is visible', 101_000, 109_000, 100_000],
    ['advances when the playhead leaves it', 109_990, 110_010, 109_010],
    ['stays where it was scrolled to', 50_000, 50_016, 100_000],
    ['follows a seek outside it', 50_000, 55_000, 54_000],
  ])('%s', (_, previousMs, positionMs, expectedStartMs) => {
    expect(followPlayhead(ZOOMED, previousMs, positionMs, DURATION_MS)).toEqual(
      { ...ZOOMED, startMs: expectedStartMs },
    );
  });
});
