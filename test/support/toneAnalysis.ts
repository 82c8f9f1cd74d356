import { calculateMedian } from '../../model/statistics';
import type { Recording } from './audioOutput';

// A busy machine drops audio buffers, so each figure is the median over short frames.
const FRAME_MS = 50;
const HOP_MS = 10;

/** Returns the amplitude and phase at frequencyHz in each Hann-windowed frame. */
function demodulateFrames(
  { samples, sampleRate }: Recording,
  frequencyHz: number,
) {
  const frameLength = (FRAME_MS * sampleRate) / 1000;
  const hopLength = (HOP_MS * sampleRate) / 1000;
  const frames = [];
  for (
    let start = 0;
    start + frameLength < samples.length;
    start += hopLength
  ) {
    let real = 0;
    let imaginary = 0;
    for (let index = 0; index < frameLength; index++) {
      const weight = Math.sin((Math.PI * index) / frameLength) ** 2;
      const angle = (2 * Math.PI * frequencyHz * (start + index)) / sampleRate;
      real += weight * samples[start + index] * Math.cos(angle);
      imaginary -= weight * samples[start + index] * Math.sin(angle);
    }
    frames.push({
      amplitude: (4 * Math.hypot(real, imaginary)) / frameLength,
      phase: Math.atan2(imaginary, real),
    });
  }
  return frames;
}

export function measureAmplitude(recording: Recording, frequencyHz: number) {
  const frames = demodulateFrames(recording, frequencyHz);
  return calculateMedian(frames.map(frame => frame.amplitude));
}

/** Returns the frequency of a tone that lies within 20 Hz of nominalHz. */
export function measureFrequencyHz(recording: Recording, nominalHz: number) {
  const frames = demodulateFrames(recording, nominalHz);
  const cycleOffsets = frames.slice(1).map((frame, index) => {
    const cycleCount = (frame.phase - frames[index].phase) / (2 * Math.PI);
    return cycleCount - Math.round(cycleCount);
  });
  return nominalHz + (1000 * calculateMedian(cycleOffsets)) / HOP_MS;
}

/** Returns the times between the sounds that follow at least 100 ms of silence. */
export function measureOnsetIntervalsMs({ samples, sampleRate }: Recording) {
  const onsetsMs: number[] = [];
  let lastSoundMs = Infinity;
  samples.forEach((sample, index) => {
    const timeMs = (1000 * index) / sampleRate;
    if (Math.abs(sample) > 0.05) {
      if (timeMs - lastSoundMs >= 100) {
        onsetsMs.push(timeMs);
      }
      lastSoundMs = timeMs;
    }
  });
  return onsetsMs.slice(1).map((timeMs, index) => timeMs - onsetsMs[index]);
}
