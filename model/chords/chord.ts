import { Chord as TonalChord, Interval, Key, Note } from 'tonal';
import { findQuality } from './qualities';

/** The parts of a chord symbol. Note names have ASCII accidentals. */
export interface Chord {
  root: string;
  suffix: string;
  /** Equals root unless the symbol has a slash. */
  bass: string;
}

export const OCTAVE_SEMITONES = 12;

const SYMBOL_PATTERN = /^([A-G][#b]?)(.*?)(?:\/([A-G][#b]?))?$/;

/** Returns null when symbol does not start with a note name. */
export function parseChord(symbol: string): Chord | null {
  const match = SYMBOL_PATTERN.exec(symbol);
  return (
    match && { root: match[1], suffix: match[2], bass: match[3] ?? match[1] }
  );
}

export function formatChord({ root, suffix, bass }: Chord): string {
  return root + suffix + (bass === root ? '' : `/${bass}`);
}

/** Returns the pitch class of note, from 0 for C to 11 for B. */
export function getPitchClass(note: string): number {
  return Note.get(note).chroma;
}

/** Returns the same ID for every spelling of a chord, such as "C#m" and "Dbm". */
export function getChordId(symbol: string): string {
  const chord = parseChord(symbol);
  return chord
    ? [
        getPitchClass(chord.root),
        chord.suffix,
        getPitchClass(chord.bass),
      ].join()
    : symbol;
}

/** Returns the intervals above the root, or none for an unknown suffix. */
export function getChordIntervals(suffix: string): string[] {
  return findQuality(suffix) ? TonalChord.get(['C', suffix]).intervals : [];
}

/** Transposes note and avoids names such as Cb and Bbb, which learners do not know. */
export function transposeNote(note: string, interval: string): string {
  return Note.simplify(Note.transpose(note, interval));
}

/** Returns the number of sharps in the signature of key, negative for flats. */
function getKeyAlteration(key: string): number {
  const [tonic, mode] = key.split(' ');
  return (mode === 'minor' ? Key.minorKey(tonic) : Key.majorKey(tonic))
    .alteration;
}

/** Names a root with a sharp or a flat, whichever puts the chord nearer to key. */
export function spellRoot(
  pitchClass: number,
  suffix: string,
  key: string | null,
): string {
  const triadSuffix = findQuality(suffix)?.triadSuffix;
  const mode = triadSuffix === 'm' || triadSuffix === 'dim' ? 'minor' : 'major';
  const getDistance = (root: string): number =>
    Math.abs(
      getKeyAlteration(`${root} ${mode}`) - getKeyAlteration(key ?? 'C major'),
    );
  const sharpName = Note.pitchClass(Note.fromMidiSharps(pitchClass));
  const flatName = Note.enharmonic(sharpName);
  return getDistance(flatName) < getDistance(sharpName) ? flatName : sharpName;
}

/** Moves chord to root and keeps the interval of its bass. */
export function replaceRoot(chord: Chord, root: string): Chord {
  const bass = transposeNote(root, Interval.distance(chord.root, chord.bass));
  return { ...chord, root, bass };
}

/** Transposes symbol by semitoneCount, from -12 upward, and spells the result for key. */
export function transposeSymbol(
  symbol: string,
  semitoneCount: number,
  key: string | null = null,
): string {
  const chord = parseChord(symbol);
  if (chord === null || semitoneCount === 0) {
    return symbol;
  }
  const pitchClass =
    (getPitchClass(chord.root) + semitoneCount + OCTAVE_SEMITONES) %
    OCTAVE_SEMITONES;
  return formatChord(
    replaceRoot(chord, spellRoot(pitchClass, chord.suffix, key)),
  );
}

/** Reduces symbol to its triad in root position. */
export function simplifySymbol(symbol: string): string {
  const chord = parseChord(symbol);
  const quality = chord && findQuality(chord.suffix);
  return quality ? chord.root + quality.triadSuffix : symbol;
}
