import { SPEED_RANGE, SPEED_STEP, type SpeedTrainer } from './mix';
import { quantizeValue, stepValue, type ValueRange } from './valueRange';

const REPETITION_RANGE: ValueRange = { min: 1, max: 16, step: 1 };

/** Returns the values that each setting can take. startSpeed stays below targetSpeed. */
export function getTrainerRanges({
  startSpeed,
  targetSpeed,
}: SpeedTrainer): Record<keyof SpeedTrainer, ValueRange> {
  const maxStartSpeed = stepValue(targetSpeed, -1, SPEED_RANGE);
  const minTargetSpeed = stepValue(startSpeed, 1, SPEED_RANGE);
  return {
    startSpeed: { ...SPEED_RANGE, max: maxStartSpeed },
    targetSpeed: { ...SPEED_RANGE, min: minTargetSpeed },
    repetitionCount: REPETITION_RANGE,
  };
}

/** Returns every speed from startSpeed to targetSpeed, inclusive. */
export function listTrainerSpeeds({
  startSpeed,
  targetSpeed,
}: SpeedTrainer): number[] {
  const stepCount = Math.round((targetSpeed - startSpeed) / SPEED_STEP);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    quantizeValue(startSpeed + index * SPEED_STEP, SPEED_RANGE),
  );
}
