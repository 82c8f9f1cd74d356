import { SPEED_STEP, type SpeedTrainer } from './mix';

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
  // Rounding removes the binary error of sums such as 0.55 + 0.05.
  const nextSpeed = Math.round((speed + SPEED_STEP) * 100) / 100;
  return { speed: Math.min(nextSpeed, targetSpeed), repetition: 1 };
}
