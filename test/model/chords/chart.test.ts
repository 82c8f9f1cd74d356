import {
  calculateChordShares,
  suggestCapoFret,
} from '../../../model/chords/capo';
import { createChart } from '../../../model/chords/chart';
import { getCorrectionKey } from '../../../model/chords/corrections';
import { findVoicings } from '../../../model/chords/findVoicings';
import {
  type ChordOptions,
  DEFAULT_CHORD_OPTIONS,
} from '../../../model/chords/options';
import {
  findChordIndex,
  findNextChordIndex,
  spanChords,
} from '../../../model/chords/timeline';
import {
  createChordEvent,
  createChordEvents,
} from '../../support/chordFixtures';

function createChords(symbols: string, options: Partial<ChordOptions> = {}) {
  return createChart(
    createChordEvents(symbols),
    { ...DEFAULT_CHORD_OPTIONS, ...options },
    'guitar',
  ).chords;
}

function getSymbols(symbols: string, options: Partial<ChordOptions>) {
  return createChords(symbols, options)
    .map(chord => chord.symbol)
    .join(' ');
}

describe('findVoicings', () => {
  it('omits the positions that a high capo moves beyond the neck', () => {
    const findHighestFret = (capoFret: number) =>
      Math.max(
        ...findVoicings('D', 'guitar', capoFret).flatMap(voicing =>
          voicing.instrument === 'guitar' ? voicing.frets : [],
        ),
      );

    expect(findHighestFret(0)).toBeGreaterThan(10);
    expect(findHighestFret(9)).toBeLessThanOrEqual(10);
  });
});

describe('createChart', () => {
  it('shows the shapes for the capo', () => {
    expect(getSymbols('Bb Gm7 F/A', { capoFret: 3 })).toBe('G Em7 D/F#');
  });

  it('ignores the capo on the piano', () => {
    expect(getSymbols('Bb', { capoFret: 3, instrument: 'piano' })).toBe('Bb');
  });

  it('joins neighbours that simplify to the same triad', () => {
    expect(createChords('C Cmaj7 C/E Am7', { simplifyOn: true })).toMatchObject(
      [
        { symbol: 'C', startMs: 0, endMs: 6000 },
        { symbol: 'Am', startMs: 6000, endMs: 8000 },
      ],
    );
  });

  it('keeps equal chords apart across a gap', () => {
    const detections = [
      createChordEvent('C', 0, 1000),
      createChordEvent('C', 3000, 4000),
    ];

    expect(
      createChart(detections, DEFAULT_CHORD_OPTIONS, 'guitar').chords,
    ).toHaveLength(2);
  });

  it('simplifies and transposes a corrected chord', () => {
    const corrections = {
      [getCorrectionKey(createChordEvent('D', 0, 2000))]: 'Bm7',
    };

    expect(
      getSymbols('D A D', { corrections, simplifyOn: true, capoFret: 2 }),
    ).toBe('Am G C');
  });

  it.each([
    ['symbol', createChordEvent('Dm', 0, 2000)],
    ['start', createChordEvent('D', 500, 2000)],
    ['end', createChordEvent('D', 0, 900)],
  ])(
    'ignores a correction of an earlier analysis with another %s',
    (_, earlierDetection) => {
      const corrections = { [getCorrectionKey(earlierDetection)]: 'Bm7' };

      expect(getSymbols('D A', { corrections })).toBe('D A');
    },
  );

  it('uses the chosen voicing', () => {
    const voicingIds = { guitar: { F: '1 3 3 2 1 1' }, piano: {} };

    expect(createChords('F', { voicingIds })[0].voicing).toMatchObject({
      frets: [1, 3, 3, 2, 1, 1],
    });
  });

  it('uses the easiest voicing when the chosen one is not in the table', () => {
    const voicingIds = { guitar: { F: '0 0 0 0 0 0' }, piano: {} };

    expect(createChords('F', { voicingIds })[0].voicing).toBe(
      findVoicings('F', 'guitar')[0],
    );
  });
});

describe('suggestCapoFret', () => {
  it.each([
    ['G D Em C', 0],
    ['Am F C G', 0],
    ['D A Bm G', 0],
    ['E7 A7 B7 E7', 0],
    ['Ab Eb Fm Db', 1],
    ['F#m D A E', 2],
    ['Bb F Gm Eb', 3],
    ['B F# G#m E', 4],
  ])('suggests for %s fret %d', (symbols, expectedFret) => {
    expect(suggestCapoFret(calculateChordShares(createChords(symbols)))).toBe(
      expectedFret,
    );
  });
});

describe('chord timeline', () => {
  const chords = [
    createChordEvent('C', 1000, 2000),
    createChordEvent('G', 2000, 3000),
    createChordEvent('F', 5000, 6000),
  ];

  it.each([
    [0, -1, 0],
    [1000, 0, 1],
    [1999, 0, 1],
    [2000, 1, 2],
    [3000, -1, 2],
    [5999, 2, 3],
    [6000, -1, 3],
  ])(
    'has at %d ms current index %d and next index %d',
    (positionMs, currentIndex, nextIndex) => {
      expect(findChordIndex(chords, positionMs)).toBe(currentIndex);
      expect(findNextChordIndex(chords, positionMs)).toBe(nextIndex);
    },
  );

  it('spans two chords that were chosen in reverse order', () => {
    expect(spanChords(chords[2], chords[0])).toEqual({
      startMs: 1000,
      endMs: 6000,
    });
  });
});
