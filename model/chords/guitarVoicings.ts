import {
  type Chord,
  formatChord,
  getChordIntervals,
  getPitchClass,
  OCTAVE_SEMITONES,
  transposeNote,
} from './chord';
import { calculateDifficulty } from './difficulty';
import { DIAGRAM_FRET_COUNT, getFretRange, isShapePlayable } from './fingering';
import { findCandidateShapes } from './guitarShapes';
import { findQuality } from './qualities';
import { type GuitarShape, type GuitarVoicing, MUTED_FRET } from './voicing';

/** MIDI numbers of the open strings in standard tuning. */
const OPEN_STRING_PITCHES = [40, 45, 50, 55, 59, 64];
const MAX_VOICING_COUNT = 4;

/** Returns the pitch class of each string, or null where it is muted. */
function getStringPitchClasses({ frets }: GuitarShape): (number | null)[] {
  return frets.map((fret, stringIndex) =>
    fret === MUTED_FRET
      ? null
      : (OPEN_STRING_PITCHES[stringIndex] + fret) % OCTAVE_SEMITONES,
  );
}

/** Mutes the strings below the lowest that sounds bass. chords-db often puts the fifth there. */
function muteBelowBass(shape: GuitarShape, bass: string): GuitarShape {
  const bassIndex = getStringPitchClasses(shape).indexOf(getPitchClass(bass));
  return {
    frets: shape.frets.map((fret, index) =>
      index < bassIndex ? MUTED_FRET : fret,
    ),
    fingers: shape.fingers.map((finger, index) =>
      index < bassIndex ? 0 : finger,
    ),
  };
}

/** Checks that shape has the chord's bass lowest, every essential note and no foreign one. */
function doesShapeSoundChord(shape: GuitarShape, chord: Chord): boolean {
  const getIntervalPitchClass = (interval: string): number =>
    getPitchClass(transposeNote(chord.root, interval));
  const bass = getPitchClass(chord.bass);
  const chordTones = getChordIntervals(chord.suffix).map(getIntervalPitchClass);
  const optionalTones = (
    findQuality(chord.suffix)?.optionalIntervals ?? []
  ).map(getIntervalPitchClass);
  const soundingTones = getStringPitchClasses(shape).filter(
    pitchClass => pitchClass !== null,
  );
  return (
    soundingTones[0] === bass &&
    soundingTones.every(tone =>
      [bass, ...chordTones, ...optionalTones].includes(tone),
    ) &&
    chordTones.every(tone =>
      [...soundingTones, ...optionalTones].includes(tone),
    )
  );
}

/** A shape on the three treble strings alone is too thin to accompany a song. */
function hasBassString({ frets }: GuitarShape): boolean {
  return frets.slice(0, 3).some(fret => fret !== MUTED_FRET);
}

function removeDuplicateShapes(shapes: GuitarShape[]): GuitarShape[] {
  const keys = shapes.map(shape => shape.frets.join());
  return shapes.filter((_, index) => keys.indexOf(keys[index]) === index);
}

function findVerifiedShapes(listedChord: Chord, bass: string): GuitarShape[] {
  return findCandidateShapes(listedChord)
    .map(shape => muteBelowBass(shape, bass))
    .filter(
      shape =>
        hasBassString(shape) &&
        doesShapeSoundChord(shape, { ...listedChord, bass }) &&
        isShapePlayable(shape),
    );
}

/** Returns the verified voicings of chord, easiest first. */
export function createGuitarVoicings(chord: Chord): GuitarVoicing[] {
  const listedShapes = findVerifiedShapes(chord, chord.bass);
  // An unlisted slash chord can be the upper strings of a shape of the plain chord.
  const shapes =
    listedShapes.length > 0
      ? listedShapes
      : findVerifiedShapes({ ...chord, bass: chord.root }, chord.bass);
  return removeDuplicateShapes(shapes)
    .sort((a, b) => calculateDifficulty(a) - calculateDifficulty(b))
    .slice(0, MAX_VOICING_COUNT)
    .map(shape => {
      const [lowestFret, highestFret] = getFretRange(shape);
      return {
        ...shape,
        symbol: formatChord(chord),
        instrument: 'guitar',
        baseFret: highestFret > DIAGRAM_FRET_COUNT ? lowestFret : 1,
      };
    });
}
