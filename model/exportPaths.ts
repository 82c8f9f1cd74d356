// All paths are relative to the cache directory, the only one from which Android shares files.

export const EXPORTS_DIRECTORY = 'exports';

/** The receiving app may read shared files well after the share sheet has closed. */
export const EXPORT_RETENTION_MS = 60 * 60_000;

export function getSongExportsDirectory(songId: string): string {
  return `${EXPORTS_DIRECTORY}/${songId}`;
}

export function getExportDirectory(
  job: { id: string; songId: string },
  startTimeMs: number,
): string {
  return `${getSongExportsDirectory(job.songId)}/${startTimeMs}_${job.id}`;
}

/** Returns the startTimeMs in the name of an export's directory. */
export function parseExportTimeMs(directoryName: string): number {
  return parseInt(directoryName, 10);
}
