import { advanceTrainer } from '../../model/speedTrainer';

const TRAINER = { startSpeed: 0.5, targetSpeed: 0.8, repetitionCount: 3 };

describe('advanceTrainer', () => {
  it('counts repetitions at one speed', () => {
    expect(
      advanceTrainer(TRAINER, { speed: 0.55, repetition: 2 }, false),
    ).toEqual({ speed: 0.55, repetition: 3 });
  });

  it('steps by exactly 0.05 after the last repetition', () => {
    expect(
      advanceTrainer(TRAINER, { speed: 0.55, repetition: 3 }, false),
    ).toEqual({ speed: 0.6, repetition: 1 });
  });

  it('stays at the target speed', () => {
    const progress = { speed: 0.8, repetition: 3 };

    expect(advanceTrainer(TRAINER, progress, false)).toEqual(progress);
  });

  it('does not step while the speed is locked', () => {
    const progress = { speed: 0.55, repetition: 3 };

    expect(advanceTrainer(TRAINER, progress, true)).toEqual(progress);
  });
});
