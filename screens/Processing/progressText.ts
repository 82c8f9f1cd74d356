import type { Song } from '../../model/song';

function formatRemainingTime(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 10_000) * 10;
  if (seconds <= 10) {
    return 'A few seconds left';
  }
  return seconds < 60
    ? `About ${seconds} seconds left`
    : `About ${Math.round(seconds / 60)} min left`;
}

/** Returns the line below the percentage. */
export function describeProgress(song: Song, isConnected: boolean): string {
  if (song.status === 'pending') {
    return 'Waiting to upload';
  }
  if (!isConnected) {
    return 'Waiting for a connection';
  }
  if (song.stage === 'upload') {
    return 'Uploading your song';
  }
  if (song.stage === 'download') {
    return 'Saving to this phone';
  }
  if (song.queuePosition !== null) {
    return song.queuePosition === 1
      ? 'Next in the queue'
      : `Number ${song.queuePosition} in the queue`;
  }
  return song.remainingMs === null
    ? 'Splitting your song'
    : formatRemainingTime(song.remainingMs);
}
