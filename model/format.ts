/** Formats a duration or position as "3:07". */
export function formatTime(timeMs: number): string {
  const totalSeconds = Math.floor(Math.max(timeMs, 0) / 1000);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** Formats a size in decimal units, as "9.8 MB" or "280 MB". */
export function formatBytes(sizeBytes: number): string {
  const [unitBytes, unit] =
    sizeBytes >= 1e9
      ? [1e9, 'GB']
      : sizeBytes >= 1e6
      ? [1e6, 'MB']
      : [1e3, 'KB'];
  const size = sizeBytes / unitBytes;
  return `${Number(size.toFixed(size < 100 ? 1 : 0))} ${unit}`;
}

/** Replaces the ASCII accidentals of a note, key or chord symbol with ♭ and ♯. */
export function formatAccidentals(text: string): string {
  return text
    .replace(
      /([A-G])(b+)/g,
      (_, letter, flats) => letter + '♭'.repeat(flats.length),
    )
    .replace(/b(?=\d)/g, '♭')
    .replace(/#/g, '♯');
}

/** Converts "A minor" to "Am" and "Bb major" to "Bb". */
export function abbreviateKey(key: string): string {
  return key.replace(' major', '').replace(' minor', 'm');
}

export function formatBpm(bpm: number): string {
  return `${Math.round(bpm)} BPM`;
}

/** Joins the details that are not null, as "3:58 · Am · 96 BPM". */
export function joinDetails(details: (string | null)[]): string {
  return details.filter(detail => detail !== null).join(' · ');
}
