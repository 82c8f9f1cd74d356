import { BYTES_PER_SAMPLE, type WavLayout } from './wavHeader';

export type ClickKind = 'downbeat' | 'beat' | 'offbeat';

/** A time-domain stretch drops or repeats segments of up to 30 ms. A longer tone survives it. */
export const CLICK_DURATION_MS = 40;

const ATTACK_MS = 0.5;
const OCTAVE_RATIO = 0.25;
const MAX_SAMPLE_VALUE = 32_767;

const TONES: Record<ClickKind, { frequencyHz: number; amplitude: number }> = {
  downbeat: { frequencyHz: 1760, amplitude: 1 },
  beat: { frequencyHz: 1175, amplitude: 0.8 },
  offbeat: { frequencyHz: 880, amplitude: 0.45 },
};

/** Returns the 16-bit PCM frames of a click: a decaying tone with its octave. */
export function synthesizeClick(
  kind: ClickKind,
  { sampleRate, channelCount }: WavLayout,
): Uint8Array {
  const { frequencyHz, amplitude } = TONES[kind];
  const frameCount = Math.round((CLICK_DURATION_MS * sampleRate) / 1000);
  const bytes = new Uint8Array(frameCount * channelCount * BYTES_PER_SAMPLE);
  const samples = new Int16Array(bytes.buffer);
  for (let frame = 0; frame < frameCount; frame++) {
    const timeMs = (1000 * frame) / sampleRate;
    const phase = (2 * Math.PI * frequencyHz * frame) / sampleRate;
    const envelope =
      Math.min(timeMs / ATTACK_MS, 1) * (1 - timeMs / CLICK_DURATION_MS) ** 1.5;
    const tone =
      (1 - OCTAVE_RATIO) * Math.sin(phase) + OCTAVE_RATIO * Math.sin(2 * phase);
    samples.fill(
      Math.round(MAX_SAMPLE_VALUE * amplitude * envelope * tone),
      frame * channelCount,
      (frame + 1) * channelCount,
    );
  }
  return bytes;
}
