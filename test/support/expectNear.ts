export function expectNear(
  actual: number,
  expected: number,
  tolerance: number,
) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
