import { Note } from 'tonal';
import { parseChord } from '../../../model/chords/chord';
import {
  getFingerPositions,
  isShapePlayable,
} from '../../../model/chords/fingering';
import { createGuitarVoicings } from '../../../model/chords/guitarVoicings';
import type { GuitarShape } from '../../../model/chords/voicing';
import { CHORD_TYPES, NOTE_NAMES } from '../../support/chordFixtures';

const OPEN_STRINGS = ['E2', 'A2', 'D3', 'G3', 'B3', 'E4'];

function getVoicings(symbol: string) {
  return createGuitarVoicings(parseChord(symbol)!);
}

function formatFrets({ frets }: GuitarShape) {
  return frets.map(fret => (fret < 0 ? 'x' : fret.toString(16))).join('');
}

/** Returns the semitones above root of each sounding string, from the lowest pitch. */
function getSoundingTones({ frets }: GuitarShape, root: string) {
  return frets
    .flatMap((fret, index) =>
      fret < 0 ? [] : [Note.midi(OPEN_STRINGS[index])! + fret],
    )
    .sort((a, b) => a - b)
    .map(pitch => (pitch - Note.get(root).chroma) % 12);
}

describe.each(CHORD_TYPES)(
  'guitar voicings of $name on every root',
  chordType => {
    const { essentialTones, optionalTones, bassTone } = chordType;
    const voicings = NOTE_NAMES.flatMap(root =>
      getVoicings(chordType.createSymbol(root)).map(voicing => ({
        ...voicing,
        root,
        tones: getSoundingTones(voicing, root),
      })),
    );

    it('exist', () => {
      expect([...new Set(voicings.map(({ root }) => root))]).toEqual(
        NOTE_NAMES,
      );
    });

    it('sound no foreign note', () => {
      const allowedTones = [bassTone, ...essentialTones, ...optionalTones];

      expect(
        voicings.filter(({ tones }) =>
          tones.some(tone => !allowedTones.includes(tone)),
        ),
      ).toEqual([]);
    });

    it('sound every essential note', () => {
      expect(
        voicings.filter(({ tones }) =>
          essentialTones.some(tone => !tones.includes(tone)),
        ),
      ).toEqual([]);
    });

    it('have the bass lowest', () => {
      expect(voicings.filter(({ tones }) => tones[0] !== bassTone)).toEqual([]);
    });

    it('fit the four frets from baseFret', () => {
      expect(
        voicings.filter(({ frets, baseFret }) =>
          frets.some(
            fret => fret > 0 && (fret < baseFret || fret > baseFret + 3),
          ),
        ),
      ).toEqual([]);
    });
  },
);

describe('createGuitarVoicings', () => {
  it.each([
    ['C', 'x32010'],
    ['A', 'x02220'],
    ['G', '320003'],
    ['E', '022100'],
    ['D', 'xx0232'],
    ['F', 'xx3211'],
    ['Am', 'x02210'],
    ['Em', '022000'],
    ['Dm', 'xx0231'],
    ['Bm', 'x24432'],
    ['Cm', 'x35543'],
    ['Gm', '355333'],
    ['C7', 'x32310'],
    ['B7', 'x21202'],
    ['Cmaj7', 'x32000'],
    ['D/F#', '200232'],
    ['G/B', 'x20003'],
  ])('ranks the beginner shape of %s first', (symbol, expectedFrets) => {
    expect(formatFrets(getVoicings(symbol)[0])).toBe(expectedFrets);
  });

  it.each([
    ['C#aug', 'x44422'],
    ['Adim', '53x43x'],
    ['Dmaj9', 'x5464x'],
  ])('rejects the wrong chords-db entry of %s', (symbol, wrongFrets) => {
    expect(getVoicings(symbol).map(formatFrets)).not.toContain(wrongFrets);
  });

  it('derives an unlisted slash chord from the plain chord', () => {
    expect(formatFrets(getVoicings('G7/B')[0])).toBe('x20001');
  });

  it('shortens a barre to the strings that sound', () => {
    expect(getFingerPositions(getVoicings('Bm')[0])[0]).toEqual({
      finger: 1,
      fret: 2,
      firstStringIndex: 1,
      lastStringIndex: 5,
    });
  });

  it('returns none for an unknown quality', () => {
    expect(getVoicings('C7alt')).toEqual([]);
  });
});

describe('isShapePlayable', () => {
  it.each([
    [
      'a pressed string without a finger',
      [-1, 3, 2, 0, 1, 0],
      [0, 3, 0, 0, 1, 0],
    ],
    ['a finger on an open string', [-1, 3, 2, 0, 1, 0], [0, 3, 2, 4, 1, 0]],
    ['one finger on two frets', [-1, 3, 2, 0, 1, 0], [0, 2, 2, 0, 1, 0]],
    ['crossed fingers', [-1, 3, 2, 0, 1, 0], [0, 1, 2, 0, 3, 0]],
    ['a barre over an open string', [3, 2, 0, 0, 0, 3], [2, 1, 0, 0, 0, 2]],
    ['a stretch of five frets', [-1, 1, 3, 5, -1, -1], [0, 1, 2, 4, 0, 0]],
  ])('rejects %s', (_, frets, fingers) => {
    expect(isShapePlayable({ frets, fingers })).toBe(false);
  });
});
