import { MAX_PEAK } from './waveforms';

/** Separation leaves residue in the stem of an absent instrument. This is -30 dB. */
const MAX_RESIDUE_PEAK = MAX_PEAK / 32;

export function isStemSilent(peaks: Uint8Array): boolean {
  return peaks.every(peak => peak <= MAX_RESIDUE_PEAK);
}
