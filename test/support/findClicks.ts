import { CLICK_DURATION_MS } from '../../model/clickSample';
import { WAV_HEADER_BYTES } from '../../model/wavHeader';

/** Returns the onset and the peak level, from 0 to 1, of each sound in a mono 16-bit WAV file. */
export function findClicks(file: Uint8Array) {
  const sampleRate = new DataView(file.buffer).getUint32(24, true);
  const samples = new Int16Array(file.buffer, WAV_HEADER_BYTES);
  const clickLength = (CLICK_DURATION_MS * sampleRate) / 1000;
  const clicks = [];
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] !== 0) {
      const peak = Math.max(...samples.subarray(index, index + clickLength));
      clicks.push({ timeMs: (1000 * index) / sampleRate, peak: peak / 32_767 });
      index += clickLength;
    }
  }
  return clicks;
}
