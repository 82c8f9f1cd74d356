import {
  type Chord,
  getPitchClass,
  OCTAVE_SEMITONES,
  spellRoot,
  transposeNote,
} from './chord';

/** The slash chords that have a diagram in every key, by suffix. */
const BASS_INTERVALS: Record<string, string[]> = {
  '': ['2M', '3M', '5P', '7m'],
  m: ['2M', '3m', '5P', '7m'],
};

/** Returns the twelve roots from C, spelled for key. The root of chord keeps its spelling. */
export function listRootNotes(chord: Chord, key: string | null): string[] {
  return Array.from({ length: OCTAVE_SEMITONES }, (_, pitchClass) =>
    pitchClass === getPitchClass(chord.root)
      ? chord.root
      : spellRoot(pitchClass, chord.suffix, key),
  );
}

/** Returns the notes that chord can have as its bass, the root first. */
export function listBassNotes({ root, suffix }: Chord): string[] {
  const intervals = BASS_INTERVALS[suffix] ?? [];
  return [root, ...intervals.map(interval => transposeNote(root, interval))];
}

/** Changes the suffix of chord, and drops a bass that the new suffix cannot have. */
export function replaceSuffix(chord: Chord, suffix: string): Chord {
  const isBassAllowed = listBassNotes({ ...chord, suffix }).includes(
    chord.bass,
  );
  return { ...chord, suffix, bass: isBassAllowed ? chord.bass : chord.root };
}
