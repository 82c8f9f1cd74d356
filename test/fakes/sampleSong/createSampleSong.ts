import { fromByteArray } from 'base64-js';
import type { SongAnalysis } from '../../../model/analysis';
import { mapStemKinds, STEM_KINDS, type StemKind } from '../../../model/stem';
import { type EncodedWaveforms, MAX_PEAK } from '../../../model/waveforms';
import {
  calculateWavBytes,
  createWavHeader,
  WAV_HEADER_BYTES,
} from '../../../model/wavHeader';
import { BAR_MS, BEAT_MS, CYCLE_MS, PROGRESSION } from './score';
import { drawSpectrogram } from './spectrogram';
import { synthesizeCycle } from './synthesis';

const PEAKS_PER_SECOND = 50;
const { abs, max } = Math;

/** The results that the server would return for a synthesized song. */
export interface SampleSong {
  stems: Record<StemKind, Uint8Array>;
  analysis: SongAnalysis;
  waveforms: EncodedWaveforms;
  spectrogram: Uint8Array;
}

function fillWithRepetitions(target: Uint8Array, pattern: Uint8Array): void {
  for (let offset = 0; offset < target.length; offset += pattern.length) {
    target.set(pattern.subarray(0, target.length - offset), offset);
  }
}

/** Returns a stereo WAV file in which the mono samples of cycle repeat for durationMs. */
export function createRepeatingWav(
  cycle: Float32Array,
  durationMs: number,
  sampleRate: number,
): Uint8Array {
  const layout = {
    sampleRate,
    channelCount: 2,
    frameCount: Math.round((durationMs * sampleRate) / 1000),
  };
  const frames = new Int16Array(cycle.length * 2);
  cycle.forEach((sample, index) => {
    frames[2 * index] = frames[2 * index + 1] = sample * 32_767;
  });
  const file = new Uint8Array(calculateWavBytes(layout));
  file.set(createWavHeader(layout));
  fillWithRepetitions(
    file.subarray(WAV_HEADER_BYTES),
    new Uint8Array(frames.buffer),
  );
  return file;
}

function encodePeaks(cycle: Float32Array, durationMs: number): string {
  const cyclePeakCount = (CYCLE_MS * PEAKS_PER_SECOND) / 1000;
  const samplesPerPeak = cycle.length / cyclePeakCount;
  const cyclePeaks = new Uint8Array(cyclePeakCount).map(
    (_, index) =>
      MAX_PEAK *
      cycle
        .subarray(index * samplesPerPeak, (index + 1) * samplesPerPeak)
        .reduce((peak, sample) => max(peak, abs(sample)), 0),
  );
  const peaks = new Uint8Array(
    Math.ceil((durationMs * PEAKS_PER_SECOND) / 1000),
  );
  fillWithRepetitions(peaks, cyclePeaks);
  return fromByteArray(peaks);
}

function createTimeGrid(intervalMs: number, durationMs: number): number[] {
  return Array.from(
    { length: Math.ceil(durationMs / intervalMs) },
    (_, index) => index * intervalMs,
  );
}

function createAnalysis(durationMs: number): SongAnalysis {
  const downbeatTimesMs = createTimeGrid(BAR_MS, durationMs);
  return {
    beatTimesMs: createTimeGrid(BEAT_MS, durationMs),
    downbeatTimesMs,
    chords: downbeatTimesMs.map((startMs, barIndex) => {
      const { symbol, root, quality } =
        PROGRESSION[barIndex % PROGRESSION.length];
      return {
        startMs,
        endMs: Math.min(startMs + BAR_MS, durationMs),
        symbol,
        root,
        quality,
      };
    }),
  };
}

export function createSampleSong(
  durationMs: number,
  sampleRate: number,
  silentStems: StemKind[] = [],
): SampleSong {
  const cycles = mapStemKinds(kind => synthesizeCycle(kind, sampleRate));
  silentStems.forEach(kind => cycles[kind].fill(0));
  const mixCycle = STEM_KINDS.map(kind => cycles[kind]).reduce((sum, cycle) =>
    sum.map((sample, index) => sample + cycle[index]),
  );
  return {
    stems: mapStemKinds(kind =>
      createRepeatingWav(cycles[kind], durationMs, sampleRate),
    ),
    analysis: createAnalysis(durationMs),
    waveforms: {
      peaksPerSecond: PEAKS_PER_SECOND,
      mix: encodePeaks(mixCycle, durationMs),
      stems: mapStemKinds(kind => encodePeaks(cycles[kind], durationMs)),
    },
    spectrogram: drawSpectrogram(durationMs),
  };
}
