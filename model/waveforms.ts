import { toByteArray } from 'base64-js';
import { mapStemKinds, type StemKind } from './stem';

/** Peak amplitudes on one linear scale, where 255 is the largest peak of all. */
export interface Waveforms<Peaks = Uint8Array> {
  peaksPerSecond: number;
  mix: Peaks;
  stems: Record<StemKind, Peaks>;
}

/** Content of a song's waveforms file, with base64 peaks. */
export type EncodedWaveforms = Waveforms<string>;

export const MAX_PEAK = 255;

export function decodeWaveforms(encoded: EncodedWaveforms): Waveforms {
  return {
    peaksPerSecond: encoded.peaksPerSecond,
    mix: toByteArray(encoded.mix),
    stems: mapStemKinds(kind => toByteArray(encoded.stems[kind])),
  };
}

/** Returns the mean of peaks, from 0 to 1. */
export function calculateMeanLevel(peaks: Uint8Array): number {
  let sum = 0;
  for (let index = 0; index < peaks.length; index++) {
    sum += peaks[index];
  }
  return sum / Math.max(peaks.length, 1) / MAX_PEAK;
}

/** Divides peaks into barCount equal intervals and returns the mean level of each. */
export function calculateBarLevels(
  peaks: Uint8Array,
  barCount: number,
): number[] {
  const peaksPerBar = peaks.length / barCount;
  return Array.from({ length: barCount }, (_, barIndex) =>
    calculateMeanLevel(
      peaks.subarray(
        Math.floor(barIndex * peaksPerBar),
        Math.ceil((barIndex + 1) * peaksPerBar),
      ),
    ),
  );
}
