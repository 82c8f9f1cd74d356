import { SPEED_RANGE, type SpeedTrainer } from './mix';
import { stepValue } from './valueRange';

export interface TrainerProgress {
  speed: number;
  /** 1-based count of the loop repetition at this speed. */
  repetition: number;
}

/** Returns the progress after one more loop repetition. A due step waits while isSpeedLocked. */
export function advanceTrainer(
  { targetSpeed, repetitionCount }: SpeedTrainer,
  { speed, repetition }: TrainerProgress,
  isSpeedLocked: boolean,
): TrainerProgress {
  if (repetition < repetitionCount) {
    return { speed, repetition: repetition + 1 };
  }
  if (speed >= targetSpeed || isSpeedLocked) {
    return { speed, repetition: repetitionCount };
  }
  return { speed: stepValue(speed, 1, SPEED_RANGE), repetition: 1 };
}
