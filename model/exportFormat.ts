import type { ExportFormat } from './settings';

/** null for a format that is not MP3. */
export const MP3_BITRATES_KBPS = {
  wav: null,
  mp3_320: 320,
  mp3_192: 192,
} as const satisfies Record<ExportFormat, number | null>;
