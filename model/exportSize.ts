import { MP3_BITRATES_KBPS } from './exportFormat';
import type { ExportSelection } from './exportJob';
import type { ExportFormat } from './settings';
import type { Song } from './song';
import { calculateStemBytes } from './wavHeader';

const SAMPLES_PER_MP3_FRAME = 1152;
/** The info frame, and one frame of encoder delay and padding. */
const EXTRA_MP3_FRAME_COUNT = 2;

function estimateAudioBytes(song: Song, format: ExportFormat): number {
  const [{ sampleRate }] = song.stems;
  const bitrateKbps = MP3_BITRATES_KBPS[format];
  if (bitrateKbps === null) {
    return calculateStemBytes(song.durationMs, sampleRate);
  }
  const frameMs = (1000 * SAMPLES_PER_MP3_FRAME) / sampleRate;
  const frameCount =
    Math.ceil(song.durationMs / frameMs) + EXTRA_MP3_FRAME_COUNT;
  return Math.round((frameCount * frameMs * bitrateKbps) / 8);
}

/** Returns the total size of the selected files. midiBytes is the size of the MIDI file. */
export function estimateExportBytes(
  song: Song,
  { items, format }: ExportSelection,
  midiBytes = 0,
): number {
  const audioBytes = estimateAudioBytes(song, format);
  return items.reduce(
    (sum, item) => sum + (item === 'midi' ? midiBytes : audioBytes),
    0,
  );
}

/** Returns the space that an export needs, including the click track's temporary WAV file. */
export function calculateExportSpaceBytes(
  song: Song,
  selection: ExportSelection,
): number {
  const temporaryBytes = selection.items.includes('click')
    ? estimateAudioBytes(song, 'wav')
    : 0;
  return estimateExportBytes(song, selection) + temporaryBytes;
}
