import { Note } from 'tonal';
import { parseChord } from '../../../model/chords/chord';
import { layOutKeyboard } from '../../../model/chords/keyboard';
import {
  createPianoVoicings,
  formatChordNotes,
  getChordMidiNumbers,
} from '../../../model/chords/pianoVoicings';
import { CHORD_TYPES, NOTE_NAMES } from '../../support/chordFixtures';

function getVoicingNotes(symbol: string) {
  return createPianoVoicings(parseChord(symbol)!).map(({ notes }) => notes);
}

describe.each(CHORD_TYPES)(
  'piano voicings of $name on every root',
  chordType => {
    const { essentialTones, optionalTones, bassTone } = chordType;
    const voicings = NOTE_NAMES.flatMap(root =>
      getVoicingNotes(chordType.createSymbol(root)).map((notes, index) => ({
        notes,
        index,
        tones: notes.map(
          note => (Note.midi(note)! - Note.get(root).chroma) % 12,
        ),
      })),
    );

    it('start with one that has the bass lowest', () => {
      expect(
        voicings
          .filter(({ index }) => index === 0)
          .map(({ tones }) => tones[0]),
      ).toEqual(NOTE_NAMES.map(() => bassTone));
    });

    it('sound the notes of the chord', () => {
      const removeInessentialTones = (tones: number[]) =>
        new Set(
          tones.filter(
            tone => tone !== bassTone && !optionalTones.includes(tone),
          ),
        );

      expect(
        voicings.map(({ tones }) => removeInessentialTones(tones)),
      ).toEqual(voicings.map(() => removeInessentialTones(essentialTones)));
    });

    it('light every note on the keyboard, in ascending order', () => {
      expect(
        voicings.map(({ notes }) =>
          layOutKeyboard(notes).flatMap(key => key.name ?? []),
        ),
      ).toEqual(voicings.map(({ notes }) => notes.map(Note.pitchClass)));
    });
  },
);

describe('createPianoVoicings', () => {
  it('lists the inversions after root position', () => {
    expect(getVoicingNotes('C')).toEqual([
      ['C3', 'E3', 'G3'],
      ['E3', 'G3', 'C4'],
      ['G3', 'C4', 'E4'],
    ]);
  });

  it('puts a bass outside the chord below it', () => {
    expect(getVoicingNotes('C/Bb')).toEqual([['Bb3', 'C4', 'E4', 'G4']]);
  });

  it('returns none for an unknown quality', () => {
    expect(getVoicingNotes('C7alt/E')).toEqual([]);
  });
});

describe('formatChordNotes', () => {
  it('avoids double accidentals', () => {
    expect(formatChordNotes('Ebdim7')).toMatch(/^E♭\sG♭\sA\sC$/);
  });
});

describe('getChordMidiNumbers', () => {
  it.each([
    ['Am7', [57, 60, 64, 67]],
    ['N', []],
  ])('converts %s', (symbol, expectedNumbers) => {
    expect(getChordMidiNumbers(symbol)).toEqual(expectedNumbers);
  });
});

describe('layOutKeyboard', () => {
  it('ends on white keys when the chord ends on black keys', () => {
    const keys = layOutKeyboard(['F#3', 'D#5']);

    expect([keys[0].isBlack, keys[keys.length - 1].isBlack]).toEqual([
      false,
      false,
    ]);
  });
});
