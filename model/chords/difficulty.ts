import {
  DIAGRAM_FRET_COUNT,
  getFingerPositions,
  getFretRange,
  isBarre,
} from './fingering';
import { type GuitarShape, MUTED_FRET } from './voicing';

/** Costs relative to one finger, set so that the shapes which teachers start with rank first. */
const COSTS = {
  indexBarre: 1.5,
  otherBarre: 3,
  fretFromNut: 0.4,
  /** Indexed by the distance between the lowest and the highest fret. */
  stretch: [0, 0, 0.5, 3.5],
  /** The bass note lies two frets above the next pressed string. */
  reachToBass: 2.5,
  openStringFarFromNut: 3,
  mutedBassString: 0.4,
  mutedInnerString: 3,
  mutedTrebleString: 1,
};

function calculateFingerCost(shape: GuitarShape): number {
  const positions = getFingerPositions(shape);
  return positions
    .filter(isBarre)
    .reduce(
      (cost, { finger }) =>
        cost + (finger === 1 ? COSTS.indexBarre : COSTS.otherBarre),
      positions.length,
    );
}

function calculateReachCost(shape: GuitarShape): number {
  const [lowestFret, highestFret] = getFretRange(shape);
  const pressedFrets = shape.frets.filter(fret => fret > 0);
  const hasReachToBass = pressedFrets[0] - pressedFrets[1] > 1;
  const hasOpenStringFarFromNut =
    shape.frets.includes(0) && highestFret > DIAGRAM_FRET_COUNT;
  return (
    COSTS.fretFromNut * (lowestFret - 1) +
    COSTS.stretch[highestFret - lowestFret] +
    (hasReachToBass ? COSTS.reachToBass : 0) +
    (hasOpenStringFarFromNut ? COSTS.openStringFarFromNut : 0)
  );
}

function calculateMutingCost({ frets }: GuitarShape): number {
  const soundingIndexes = frets.flatMap((fret, stringIndex) =>
    fret === MUTED_FRET ? [] : [stringIndex],
  );
  const bassCount = Math.min(...soundingIndexes);
  const trebleCount = frets.length - 1 - Math.max(...soundingIndexes);
  const innerCount =
    frets.length - soundingIndexes.length - bassCount - trebleCount;
  return (
    COSTS.mutedBassString * bassCount +
    COSTS.mutedInnerString * innerCount +
    COSTS.mutedTrebleString * trebleCount
  );
}

/** Estimates how hard a playable shape is for a learner: 2 for Em, 6 or more for a barre chord. */
export function calculateDifficulty(shape: GuitarShape): number {
  return (
    calculateFingerCost(shape) +
    calculateReachCost(shape) +
    calculateMutingCost(shape)
  );
}
