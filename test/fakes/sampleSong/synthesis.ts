import type { StemKind } from '../../../model/stem';
import { CYCLE_MS, getCycleNotes } from './score';

interface Timbre {
  /** Amplitude of each harmonic, from the fundamental upwards. */
  harmonics: number[];
  noiseAmplitude: number;
  attackSeconds: number;
  decayPerSecond: number;
}

export const TIMBRES: Record<StemKind, Timbre> = {
  vocals: {
    harmonics: [0.13, 0.04],
    noiseAmplitude: 0,
    attackSeconds: 0.06,
    decayPerSecond: 0.6,
  },
  drums: {
    harmonics: [0.2],
    noiseAmplitude: 0.08,
    attackSeconds: 0.002,
    decayPerSecond: 14,
  },
  bass: {
    harmonics: [0.15, 0.06],
    noiseAmplitude: 0,
    attackSeconds: 0.008,
    decayPerSecond: 1.6,
  },
  guitar: {
    harmonics: [0.08, 0.05, 0.03],
    noiseAmplitude: 0,
    attackSeconds: 0.003,
    decayPerSecond: 5,
  },
  piano: {
    harmonics: [0.035, 0.012],
    noiseAmplitude: 0,
    attackSeconds: 0.004,
    decayPerSecond: 1.8,
  },
  other: {
    harmonics: [0.04, 0.015],
    noiseAmplitude: 0,
    attackSeconds: 0.8,
    decayPerSecond: 0.1,
  },
};

const RELEASE_SECONDS = 0.03;

// Jest resolves a global on every access, which is slow in a per-sample loop.
const { exp, min, PI, sin } = Math;

/** Returns a deterministic pseudo-random value between -1 and 1. */
function getNoise(index: number): number {
  return (sin(index * index) * 10_000) % 1;
}

/** Returns the mono samples of one cycle of the progression. */
export function synthesizeCycle(
  kind: StemKind,
  sampleRate: number,
): Float32Array {
  const { harmonics, noiseAmplitude, attackSeconds, decayPerSecond } =
    TIMBRES[kind];
  const samples = new Float32Array((CYCLE_MS * sampleRate) / 1000);
  for (const note of getCycleNotes(kind)) {
    const startIndex = Math.round((note.startMs * sampleRate) / 1000);
    const durationSeconds = note.durationMs / 1000;
    for (let index = 0; index < durationSeconds * sampleRate; index++) {
      const seconds = index / sampleRate;
      let value = noiseAmplitude && noiseAmplitude * getNoise(index);
      for (let order = 1; order <= harmonics.length; order++) {
        value +=
          harmonics[order - 1] *
          sin(2 * PI * order * note.frequencyHz * seconds);
      }
      const ramp = min(
        1,
        seconds / attackSeconds,
        (durationSeconds - seconds) / RELEASE_SECONDS,
      );
      samples[startIndex + index] +=
        value * ramp * exp(-decayPerSecond * seconds);
    }
  }
  return samples;
}
