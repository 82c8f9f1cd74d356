import { type GuitarShape, MUTED_FRET } from './voicing';

export const DIAGRAM_FRET_COUNT = 4;

const FINGERS = [1, 2, 3, 4];

/** Where one finger presses. It is a barre when the two string indexes differ. */
export interface FingerPosition {
  finger: number;
  fret: number;
  firstStringIndex: number;
  lastStringIndex: number;
}

export function getFingerPositions({
  frets,
  fingers,
}: GuitarShape): FingerPosition[] {
  return FINGERS.filter(finger => fingers.includes(finger)).map(finger => ({
    finger,
    fret: frets[fingers.indexOf(finger)],
    firstStringIndex: fingers.indexOf(finger),
    lastStringIndex: fingers.lastIndexOf(finger),
  }));
}

export function isBarre(position: FingerPosition): boolean {
  return position.lastStringIndex > position.firstStringIndex;
}

/** Returns the lowest and highest pressed fret, or 1 for both when no string is pressed. */
export function getFretRange({ frets }: GuitarShape): [number, number] {
  const highestFret = Math.max(1, ...frets);
  return [
    Math.min(highestFret, ...frets.filter(fret => fret > 0)),
    highestFret,
  ];
}

/** Checks that a hand that follows shape.fingers produces shape.frets. */
export function isShapePlayable(shape: GuitarShape): boolean {
  const { frets, fingers } = shape;
  const positions = getFingerPositions(shape);
  const [lowestFret, highestFret] = getFretRange(shape);
  const isEveryStringFingered = frets.every((fret, stringIndex) =>
    fret > 0
      ? positions.some(
          position =>
            position.finger === fingers[stringIndex] && position.fret === fret,
        )
      : fingers[stringIndex] === 0,
  );
  const hasCrossedFingers = positions.some(
    (position, index) => index > 0 && position.fret < positions[index - 1].fret,
  );
  const hasBlockedString = positions.some(position =>
    frets
      .slice(position.firstStringIndex, position.lastStringIndex)
      .some(fret => fret !== MUTED_FRET && fret < position.fret),
  );
  return (
    isEveryStringFingered &&
    !hasCrossedFingers &&
    !hasBlockedString &&
    highestFret - lowestFret < DIAGRAM_FRET_COUNT
  );
}
