import type { SourceFormat } from './song';
import type { StemKind } from './stem';

// All paths are relative to the documents directory, because iOS moves it on app updates.

export const SONGS_DIRECTORY = 'songs';

/** Holds copies of picked files until the user confirms the import. */
export const IMPORTS_DIRECTORY = 'imports';

export function getSongDirectory(songId: string): string {
  return `${SONGS_DIRECTORY}/${songId}`;
}

export function getSourcePath(songId: string, format: SourceFormat): string {
  return `${getSongDirectory(songId)}/source.${format}`;
}

/** Returns the directory of the files that the server derives from the source. */
export function getResultDirectory(songId: string): string {
  return `${getSongDirectory(songId)}/results`;
}

export function getStemPath(songId: string, kind: StemKind): string {
  return `${getResultDirectory(songId)}/${kind}.wav`;
}

export function getAnalysisPath(songId: string): string {
  return `${getResultDirectory(songId)}/analysis.json`;
}

export function getWaveformsPath(songId: string): string {
  return `${getResultDirectory(songId)}/waveforms.json`;
}

export function getSpectrogramPath(songId: string): string {
  return `${getResultDirectory(songId)}/spectrogram.png`;
}

/** Returns the directory of the downloads that are not yet verified. */
export function getPartialDirectory(songId: string): string {
  return `${getResultDirectory(songId)}/partial`;
}

export function isResultDirectory(path: string): boolean {
  return path === getResultDirectory(path.split('/')[1]);
}
