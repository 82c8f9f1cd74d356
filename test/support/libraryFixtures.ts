import type { Song } from '../../model/song';
import type { SongSeed } from '../fakes/seedLibrary';

/** MPEG-1 Layer III, 32 kbit/s, 48 kHz, mono. */
const MP3_FRAME_HEADER = [0xff, 0xfb, 0x14, 0xc0];
const MP3_FRAME_BYTES = 96;
const MP3_FRAME_MS = 24;

export function createSilentMp3(durationMs: number): Buffer {
  const frame = Buffer.alloc(MP3_FRAME_BYTES);
  frame.set(MP3_FRAME_HEADER);
  const frameCount = Math.ceil(durationMs / MP3_FRAME_MS);
  return Buffer.alloc(frameCount * MP3_FRAME_BYTES, frame);
}

/** The signature and STREAMINFO block of one second of 16-bit stereo FLAC at 44.1 kHz. */
export const FLAC_CONTENT = Buffer.concat([
  Buffer.from('fLaC'),
  Buffer.from('80000022100010000000000000000ac442f00000ac44', 'hex'),
  Buffer.alloc(4096),
]);

/** Returns a library entry that has no files. */
export function createEntrySeed(song: Partial<Song>): SongSeed {
  return { song, hasFiles: false };
}
