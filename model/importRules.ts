import { formatBytes, formatTime, joinDetails } from './format';
import { MAX_TITLE_LENGTH, type Song } from './song';
import { STEM_KINDS } from './stem';
import { calculateStemBytes } from './wavHeader';

/** The server's limit. It also admits every file that a phone shows as 100 MB. */
export const MAX_SOURCE_BYTES = 100 * 2 ** 20;

/** Like the server, allows for the padding that an encoder adds to a 15-minute song. */
export const MAX_DURATION_MS = 15 * 60_000 + 500;

export const UNTITLED_SONG_TITLE = 'Untitled song';

const SUPPORTED_EXTENSION_PATTERN = /\.(mp3|wave?|m4a|aif[fc]?)$/i;
const EXTENSION_PATTERN = /\.[a-z][a-z0-9]{1,3}$/i;
const MAX_STEM_SAMPLE_RATE = 48_000;

export type SourceInfo = Pick<
  Song,
  'sourceFormat' | 'durationMs' | 'sizeBytes'
>;

/** Some providers report a name with no extension; only the content decides then. */
export function hasUnsupportedExtension(fileName: string): boolean {
  return (
    EXTENSION_PATTERN.test(fileName) &&
    !SUPPORTED_EXTENSION_PATTERN.test(fileName)
  );
}

export function createDefaultTitle(fileName: string): string {
  // iOS reports names with decomposed accents, which search would not match with typed ones.
  const baseName = fileName
    .normalize()
    .replace(SUPPORTED_EXTENSION_PATTERN, '')
    .trim();
  return (
    Array.from(baseName).slice(0, MAX_TITLE_LENGTH).join('') ||
    UNTITLED_SONG_TITLE
  );
}

export function estimateStemsBytes(durationMs: number): number {
  return (
    STEM_KINDS.length * calculateStemBytes(durationMs, MAX_STEM_SAMPLE_RATE)
  );
}

/** Returns the free space below which storage is too low to split a song. */
export function calculateRequiredFreeBytes(durationMs: number): number {
  return 2 * estimateStemsBytes(durationMs);
}

/** Formats a source file as "4:21 · MP3 · 9.8 MB". */
export function formatSourceInfo(source: SourceInfo): string {
  return joinDetails([
    formatTime(source.durationMs),
    source.sourceFormat.toUpperCase(),
    formatBytes(source.sizeBytes),
  ]);
}
