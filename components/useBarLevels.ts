import { useMemo } from 'react';
import { calculateBarLevels } from '../model/waveforms';

const BAR_STEP = 4;
/** Bars are scaled to the loudest one, but near-silence is not amplified to full height. */
const MIN_REFERENCE_LEVEL = 0.08;

/**
 * Returns the levels, from 0 to 1, of the bars that fill width. Components receive these and not
 * peaks, because React's development build visits every element of a typed array in props.
 */
export function useBarLevels(
  peaks: Uint8Array | undefined,
  width: number,
): number[] {
  return useMemo(() => {
    const barCount = Math.floor(width / BAR_STEP);
    const levels = calculateBarLevels(peaks ?? new Uint8Array(), barCount);
    const referenceLevel = Math.max(MIN_REFERENCE_LEVEL, ...levels);
    return levels.map(level => level / referenceLevel);
  }, [peaks, width]);
}
