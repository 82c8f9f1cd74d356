// Metro's inline requires evaluate this module, and its 240 kB table, on the first call.
import guitarTable from '@tombatossals/chords-db/lib/guitar.json';
import {
  type Chord,
  formatChord,
  getChordId,
  getPitchClass,
  OCTAVE_SEMITONES,
  parseChord,
  replaceRoot,
} from './chord';
import { EXTRA_SHAPES } from './extraShapes';
import { getFretRange } from './fingering';
import { type GuitarShape, MUTED_FRET } from './voicing';

interface TableEntry {
  key: string;
  suffix: string;
  /** Frets are relative to baseFret. */
  positions: (GuitarShape & { baseFret: number })[];
}

const TABLE_ENTRIES: TableEntry[] = Object.values(guitarTable.chords).flat();

const TABLE_POSITIONS = new Map(
  TABLE_ENTRIES.map(({ key, suffix, positions }) => [
    getChordId(key + suffix.replace('major', '').replace('minor', 'm')),
    positions,
  ]),
);

function shiftShape(
  { frets, fingers }: GuitarShape,
  fretCount: number,
): GuitarShape {
  return {
    frets: frets.map(fret => (fret > 0 ? fret + fretCount : fret)),
    fingers,
  };
}

function findTableShapes(chord: Chord): GuitarShape[] {
  const positions = TABLE_POSITIONS.get(getChordId(formatChord(chord))) ?? [];
  return positions.map(position => shiftShape(position, position.baseFret - 1));
}

/** Transposes a movable shape by semitoneCount, from -11 to 11, within the first twelve frets. */
function transposeShape(
  shape: GuitarShape,
  semitoneCount: number,
): GuitarShape {
  const [lowestFret] = getFretRange(shape);
  const targetFret =
    ((lowestFret - 1 + semitoneCount + OCTAVE_SEMITONES) % OCTAVE_SEMITONES) +
    1;
  return shiftShape(shape, targetFret - lowestFret);
}

function findExtraShapes(chord: Chord): GuitarShape[] {
  return EXTRA_SHAPES.flatMap(([symbol, frets, fingers]) => {
    const shapeChord = parseChord(symbol);
    if (
      shapeChord?.suffix !== chord.suffix ||
      getPitchClass(replaceRoot(shapeChord, chord.root).bass) !==
        getPitchClass(chord.bass)
    ) {
      return [];
    }
    const shape = {
      frets: [...frets].map(fret => (fret === 'x' ? MUTED_FRET : Number(fret))),
      fingers: [...fingers].map(Number),
    };
    const semitoneCount =
      getPitchClass(chord.root) - getPitchClass(shapeChord.root);
    if (shape.frets.includes(0)) {
      return semitoneCount === 0 ? [shape] : [];
    }
    return [transposeShape(shape, semitoneCount)];
  });
}

/** Returns the shapes that are listed for chord. Some entries of chords-db are wrong. */
export function findCandidateShapes(chord: Chord): GuitarShape[] {
  return [...findExtraShapes(chord), ...findTableShapes(chord)];
}
