/** ExoPlayer rounds a buffered WAV seek up to a chunk of this length; other seeks are exact. */
export const SEEK_CHUNK_MS = 100;

/**
 * Returns the last position up to positionMs at which every player seeks exactly. It is before
 * the end of the file, where a player would emit onEnd.
 */
export function getCuePositionMs(
  positionMs: number,
  durationMs: number,
): number {
  const limitedMs = Math.min(positionMs, durationMs - SEEK_CHUNK_MS);
  return Math.max(Math.floor(limitedMs / SEEK_CHUNK_MS), 0) * SEEK_CHUNK_MS;
}
