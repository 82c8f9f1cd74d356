import { clampValue } from './clamp';

export type StepDirection = -1 | 1;

/** The values that a slider or stepper can take. */
export interface ValueRange {
  min: number;
  max: number;
  /** A multiple of 0.01. */
  step: number;
}

/** Returns the value of range that is nearest to value, free of floating-point residue. */
export function quantizeValue(
  value: number,
  { min, max, step }: ValueRange,
): number {
  const multiple = Math.round(value / step) * step;
  return clampValue(Number(multiple.toFixed(2)), min, max);
}

export function stepValue(
  value: number,
  direction: StepDirection,
  range: ValueRange,
): number {
  return quantizeValue(value + direction * range.step, range);
}
