import {
  parseChord,
  simplifySymbol,
  transposeSymbol,
} from '../../../model/chords/chord';
import {
  constrainBass,
  listBassNotes,
  listRootNotes,
} from '../../../model/chords/editing';
import { findVoicings } from '../../../model/chords/findVoicings';
import { describeChord, describeVoicing } from '../../../model/chords/speech';
import { layOutSymbol } from '../../../model/chords/symbolLayout';

describe('parseChord', () => {
  it.each([
    ['Bb', { root: 'Bb', suffix: '', bass: 'Bb' }],
    ['C#m7b5/G', { root: 'C#', suffix: 'm7b5', bass: 'G' }],
    ['N', null],
  ])('parses %s', (symbol, expectedChord) => {
    expect(parseChord(symbol)).toEqual(expectedChord);
  });
});

describe('transposeSymbol', () => {
  it.each([
    ['Bbm7', -1, null, 'Am7'],
    ['F/A', -3, null, 'D/F#'],
    ['C', -2, null, 'Bb'],
    ['Dm', -1, null, 'C#m'],
    ['C7alt', -1, null, 'B7alt'],
    ['F', 1, 'Db major', 'Gb'],
    ['E', 2, 'G# minor', 'F#'],
    ['A#', 0, null, 'A#'],
  ])(
    'moves %s by %d in key %s to %s',
    (symbol, semitoneCount, key, expected) => {
      expect(transposeSymbol(symbol, semitoneCount, key)).toBe(expected);
    },
  );
});

describe('simplifySymbol', () => {
  it.each([
    ['Cmaj9', 'C'],
    ['Bbm7', 'Bbm'],
    ['F#m7b5', 'F#dim'],
    ['G7sus4', 'Gsus4'],
    ['D/F#', 'D'],
    ['C7alt', 'C7alt'],
  ])('reduces %s to %s', (symbol, expected) => {
    expect(simplifySymbol(symbol)).toBe(expected);
  });
});

describe('chord editing', () => {
  it('spells the roots for the key', () => {
    expect(listRootNotes(parseChord('E')!, 'E major').join(' ')).toBe(
      'C C# D D# E F F# G G# A A# B',
    );
  });

  it('offers the basses that have a diagram', () => {
    expect(listBassNotes(parseChord('D')!)).toEqual(['D', 'F#', 'A', 'C', 'E']);
  });

  it.each([
    ['Cm/G', 'G'],
    ['Cm/E', 'C'],
  ])('constrains the bass of %s to %s', (symbol, expectedBass) => {
    expect(constrainBass(parseChord(symbol)!).bass).toBe(expectedBass);
  });
});

describe('describeChord', () => {
  it.each([
    ['Bbm7', 'B flat minor seventh'],
    ['D/F#', 'D major over F sharp'],
    ['C7alt', 'C 7alt'],
  ])('speaks %s as "%s"', (symbol, expected) => {
    expect(describeChord(symbol)).toBe(expected);
  });
});

describe('describeVoicing', () => {
  it('speaks fingers, open strings and muted strings', () => {
    expect(describeVoicing(findVoicings('Am7', 'guitar')[0])).toBe(
      'Finger 1: B string, fret 1. Finger 2: D string, fret 2. Open: A, G, high E. Muted: low E',
    );
  });

  it('speaks a barre', () => {
    expect(describeVoicing(findVoicings('Bm', 'guitar')[0])).toContain(
      'Finger 1: barre from A to high E, fret 2',
    );
  });

  it('speaks piano keys from the bass upward', () => {
    expect(describeVoicing(findVoicings('D/F#', 'piano')[0])).toBe(
      'Piano keys: F sharp, A, D',
    );
  });
});

describe('layOutSymbol', () => {
  it('gives each accidental a run of its own', () => {
    expect(layOutSymbol('C#m7b5/Gb').runs.map(run => run.text)).toEqual([
      'C',
      '♯',
      'm7',
      '♭',
      '5/G',
      '♭',
    ]);
  });
});
