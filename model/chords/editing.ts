import {
  type Chord,
  formatChord,
  getChordIntervals,
  getPitchClass,
  OCTAVE_SEMITONES,
  spellRoot,
  transposeNote,
} from './chord';
import { findVoicings } from './findVoicings';

/** Intervals that are common in the bass although the chord lacks them. */
const PASSING_BASS_INTERVALS = ['7m', '2M'];

/** Returns the twelve roots from C, spelled for key. The root of chord keeps its spelling. */
export function listRootNotes(chord: Chord, key: string | null): string[] {
  return Array.from({ length: OCTAVE_SEMITONES }, (_, pitchClass) =>
    pitchClass === getPitchClass(chord.root)
      ? chord.root
      : spellRoot(pitchClass, chord.suffix, key),
  );
}

/** Returns the bass notes over which chord has a guitar diagram, the root first. */
export function listBassNotes(chord: Chord): string[] {
  const notes = [
    ...getChordIntervals(chord.suffix),
    ...PASSING_BASS_INTERVALS,
  ].map(interval => transposeNote(chord.root, interval));
  const playableNotes = notes.filter(
    bass => findVoicings(formatChord({ ...chord, bass }), 'guitar').length > 0,
  );
  return [...new Set([chord.root, ...playableNotes])];
}

/** Puts chord in root position if it has no guitar diagram over its bass. */
export function constrainBass(chord: Chord): Chord {
  return listBassNotes(chord).includes(chord.bass)
    ? chord
    : { ...chord, bass: chord.root };
}
