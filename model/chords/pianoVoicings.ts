import { Note } from 'tonal';
import { formatAccidentals } from '../format';
import {
  type Chord,
  formatChord,
  getChordIntervals,
  getPitchClass,
  parseChord,
  transposeNote,
} from './chord';
import type { PianoVoicing } from './voicing';

/** Octave of the root or bass: the one below middle C. */
const BASS_OCTAVE = 3;

export function getMidiNumber(note: string): number {
  return Note.get(note).height;
}

function raiseOctave(note: string): string {
  return transposeNote(note, '8P');
}

function invertNotes(notes: string[], bassIndex: number): string[] {
  return [
    ...notes.slice(bassIndex),
    ...notes.slice(0, bassIndex).map(raiseOctave),
  ];
}

function isWithinOctave(notes: string[]): boolean {
  return notes.every(
    note => getMidiNumber(note) < getMidiNumber(raiseOctave(notes[0])),
  );
}

/** Returns each arrangement of the chord's notes; the first has the chord's bass lowest. */
function arrangeNotes({ root, suffix, bass }: Chord): string[][] {
  const notes = getChordIntervals(suffix).map(interval =>
    transposeNote(root + BASS_OCTAVE, interval),
  );
  const inversions = isWithinOctave(notes)
    ? notes.map((_, bassIndex) => invertNotes(notes, bassIndex))
    : [notes];
  if (bass === root || notes.length === 0) {
    return inversions;
  }
  const bassInversion = inversions.find(
    ([lowestNote]) => getPitchClass(lowestNote) === getPitchClass(bass),
  );
  if (bassInversion) {
    return [bassInversion];
  }
  const bassNote = bass + BASS_OCTAVE;
  const isBassBelow = getMidiNumber(bassNote) < getMidiNumber(notes[0]);
  return [[bassNote, ...(isBassBelow ? notes : notes.map(raiseOctave))]];
}

/** Returns root position and then the inversions. A slash chord has one voicing. */
export function createPianoVoicings(chord: Chord): PianoVoicing[] {
  return arrangeNotes(chord).map(notes => ({
    symbol: formatChord(chord),
    instrument: 'piano',
    notes,
  }));
}

function getChordNotes(symbol: string): string[] {
  const chord = parseChord(symbol);
  return (chord && arrangeNotes(chord)[0]) ?? [];
}

/** Lists the notes of symbol from the bass upward, separated by en spaces. */
export function formatChordNotes(symbol: string): string {
  const noteNames = new Set(getChordNotes(symbol).map(Note.pitchClass));
  return [...noteNames].map(formatAccidentals).join('\u2002');
}

/** Returns the MIDI numbers of symbol from the bass upward, or none for an unknown symbol. */
export function getChordMidiNumbers(symbol: string): number[] {
  return getChordNotes(symbol).map(getMidiNumber);
}
