/** Returns the middle element of values; of two middle elements, the greater. */
export function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(values.length / 2)];
}
