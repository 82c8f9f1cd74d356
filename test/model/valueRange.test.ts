import { SPEED_RANGE } from '../../model/mix';
import { quantizeValue, stepValue } from '../../model/valueRange';

describe('quantizeValue', () => {
  it("removes the error of a native slider's 32-bit value", () => {
    expect(quantizeValue(Math.fround(0.6), SPEED_RANGE)).toBe(0.6);
  });
});

describe('stepValue', () => {
  it.each([
    [0.55, 1, 0.6],
    [1.5, 1, 1.5],
    [0.5, -1, 0.5],
  ] as const)(
    'steps %d in direction %d to %d',
    (value, direction, expected) => {
      expect(stepValue(value, direction, SPEED_RANGE)).toBe(expected);
    },
  );
});
