import { Note } from 'tonal';
import { parseChord } from './chord';
import { type FingerPosition, getFingerPositions, isBarre } from './fingering';
import { findQuality } from './qualities';
import { type GuitarShape, MUTED_FRET, type Voicing } from './voicing';

const STRING_NAMES = ['low E', 'A', 'D', 'G', 'B', 'high E'];

/** Converts "Bb" or "Bb3" to "B flat". */
export function describeNote(note: string): string {
  return Note.pitchClass(note).replace('b', ' flat').replace('#', ' sharp');
}

/** Converts "Bbm7" to "B flat minor seventh". */
export function describeChord(symbol: string): string {
  const chord = parseChord(symbol);
  if (chord === null) {
    return symbol;
  }
  const { root, suffix, bass } = chord;
  const qualityName = findQuality(suffix)?.spokenName ?? suffix;
  const name = `${describeNote(root)} ${qualityName}`;
  return bass === root ? name : `${name} over ${describeNote(bass)}`;
}

function describeFingerPosition(position: FingerPosition): string {
  const firstString = STRING_NAMES[position.firstStringIndex];
  const lastString = STRING_NAMES[position.lastStringIndex];
  const strings = isBarre(position)
    ? `barre from ${firstString} to ${lastString}`
    : `${firstString} string`;
  return `Finger ${position.finger}: ${strings}, fret ${position.fret}`;
}

function describeGuitarShape(shape: GuitarShape): string {
  const listStrings = (fret: number): string =>
    STRING_NAMES.filter((_, index) => shape.frets[index] === fret).join(', ');
  const openStrings = listStrings(0);
  const mutedStrings = listStrings(MUTED_FRET);
  return [
    ...getFingerPositions(shape).map(describeFingerPosition),
    openStrings && `Open: ${openStrings}`,
    mutedStrings && `Muted: ${mutedStrings}`,
  ]
    .filter(Boolean)
    .join('. ');
}

/** Returns what a screen reader speaks for a diagram. */
export function describeVoicing(voicing: Voicing | null): string {
  if (voicing === null) {
    return 'No diagram';
  }
  return voicing.instrument === 'guitar'
    ? describeGuitarShape(voicing)
    : `Piano keys: ${voicing.notes.map(describeNote).join(', ')}`;
}
