import { encode } from 'fast-png';
import { STEM_KINDS } from '../../../model/stem';
import { CYCLE_MS, getCycleNotes } from './score';
import { TIMBRES } from './synthesis';

const WIDTH = 1024;
const LOWEST_FREQUENCY_HZ = 49;
const SEMITONE_COUNT = 68;
const QUIET_COLOR = [12, 20, 26];
const LOUD_COLOR = [150, 235, 235];

/** Draws the harmonics of the score as a PNG, with one row per semitone. */
export function drawSpectrogram(durationMs: number): Uint8Array {
  const levels = new Float32Array(WIDTH * SEMITONE_COUNT);
  for (const kind of STEM_KINDS) {
    const { harmonics, decayPerSecond } = TIMBRES[kind];
    for (const note of getCycleNotes(kind)) {
      harmonics.forEach((amplitude, index) => {
        const semitone = Math.round(
          12 *
            Math.log2(((index + 1) * note.frequencyHz) / LOWEST_FREQUENCY_HZ),
        );
        const rowOffset = (SEMITONE_COUNT - 1 - semitone) * WIDTH;
        for (let x = 0; x < WIDTH; x++) {
          const elapsedMs =
            (((x / WIDTH) * durationMs) % CYCLE_MS) - note.startMs;
          if (elapsedMs >= 0 && elapsedMs < note.durationMs) {
            levels[rowOffset + x] +=
              8 * amplitude * Math.exp((-decayPerSecond * elapsedMs) / 1000);
          }
        }
      });
    }
  }
  const data = new Uint8ClampedArray(levels.length * 3).map((_, index) => {
    const level = levels[(index - (index % 3)) / 3] ** 0.5;
    return QUIET_COLOR[index % 3] * (1 - level) + LOUD_COLOR[index % 3] * level;
  });
  return encode({ width: WIDTH, height: SEMITONE_COUNT, channels: 3, data });
}
