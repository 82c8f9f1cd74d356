import type { ExportItem } from './exportJob';
import { abbreviateKey, formatBpm } from './format';
import type { MixState } from './mix';
import { findMixPreset } from './mixPresets';
import type { ExportFormat } from './settings';
import type { Song } from './song';
import { STEM_LABELS } from './stem';

/** File systems allow 255 bytes. The rest is for the suffix, and for a receiver's " (1)". */
const MAX_TITLE_BYTES = 180;
const FALLBACK_TITLE = 'Song';

/** Removes what a phone, Windows or macOS rejects or misreads in a file name. */
function sanitizeTitle(title: string): string {
  return title
    .replace(/[/\\|]/g, '-')
    .replace(/[:*?"<>\p{Cc}\p{Cs}\p{Bidi_Control}\s]+/gu, ' ')
    .replace(/^[. -]+/, '')
    .normalize();
}

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

function truncateTitle(title: string): string {
  const characters = Array.from(title);
  while (countUtf8Bytes(characters.join('')) > MAX_TITLE_BYTES) {
    characters.pop();
  }
  return characters.join('').trim();
}

function getItemName(item: ExportItem, mix: MixState): string {
  switch (item) {
    case 'mix':
      return findMixPreset(mix)?.name ?? 'Mix';
    case 'click':
      return 'Click';
    case 'midi':
      return 'Tempo and chords';
    default:
      return STEM_LABELS[item];
  }
}

function getExtension(item: ExportItem, format: ExportFormat): string {
  if (item === 'midi') {
    return 'mid';
  }
  return format === 'wav' ? 'wav' : 'mp3';
}

/** Returns a name such as "Harbour Lights - Vocals (96 BPM, Am).wav". */
export function createExportFileName(
  song: Pick<Song, 'title' | 'bpm' | 'key'>,
  mix: MixState,
  item: ExportItem,
  format: ExportFormat,
): string {
  const title = truncateTitle(sanitizeTitle(song.title)) || FALLBACK_TITLE;
  const details = [
    song.bpm && formatBpm(song.bpm),
    song.key && abbreviateKey(song.key),
  ].filter(Boolean);
  const suffix = details.length > 0 ? ` (${details.join(', ')})` : '';
  const extension = getExtension(item, format);
  return `${title} - ${getItemName(item, mix)}${suffix}.${extension}`;
}
