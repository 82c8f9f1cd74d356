export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;

export interface WavLayout {
  sampleRate: number;
  channelCount: number;
  frameCount: number;
}

/** Returns the size of a 16-bit PCM WAV file. */
export function calculateWavBytes(layout: WavLayout): number {
  return (
    WAV_HEADER_BYTES +
    layout.frameCount * layout.channelCount * BYTES_PER_SAMPLE
  );
}

/** Returns the size of a stem file, which is 16-bit stereo WAV. */
export function calculateStemBytes(
  durationMs: number,
  sampleRate: number,
): number {
  const frameCount = Math.round((durationMs * sampleRate) / 1000);
  return calculateWavBytes({ sampleRate, channelCount: 2, frameCount });
}

/** Returns the header of a 16-bit PCM WAV file. */
export function createWavHeader(layout: WavLayout): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const fileBytes = calculateWavBytes(layout);
  const frameBytes = layout.channelCount * BYTES_PER_SAMPLE;
  const writeTag = (offset: number, tag: string): void =>
    header.set(
      Array.from(tag, character => character.charCodeAt(0)),
      offset,
    );

  writeTag(0, 'RIFF');
  view.setUint32(4, fileBytes - 8, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, layout.channelCount, true);
  view.setUint32(24, layout.sampleRate, true);
  view.setUint32(28, layout.sampleRate * frameBytes, true);
  view.setUint16(32, frameBytes, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, fileBytes - WAV_HEADER_BYTES, true);
  return header;
}
