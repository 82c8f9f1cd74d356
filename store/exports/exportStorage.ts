import {
  EXPORT_RETENTION_MS,
  EXPORTS_DIRECTORY,
  getSongExportsDirectory,
  parseExportTimeMs,
} from '../../model/exportPaths';
import type { AppThunk } from '../hooks';

export function deleteExpiredExports(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { cacheFiles }) => {
    for (const songId of await cacheFiles.listDirectory(EXPORTS_DIRECTORY)) {
      const songDirectory = getSongExportsDirectory(songId);
      for (const name of await cacheFiles.listDirectory(songDirectory)) {
        if (Date.now() - parseExportTimeMs(name) > EXPORT_RETENTION_MS) {
          await cacheFiles.deletePath(`${songDirectory}/${name}`);
        }
      }
    }
  };
}

/** Returns the free space plus what freeExportSpace can reclaim. */
export function measureExportSpace(): AppThunk<Promise<number>> {
  return async (_dispatch, _getState, { cacheFiles, getFreeBytes }) => {
    const exportBytes = await cacheFiles.getSizeBytes(EXPORTS_DIRECTORY);
    return (await getFreeBytes()) + (exportBytes ?? 0);
  };
}

/** Deletes expired exports, and all the others if less than requiredBytes is then free. */
export function freeExportSpace(
  requiredBytes: number,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { cacheFiles, getFreeBytes }) => {
    await dispatch(deleteExpiredExports());
    if ((await getFreeBytes()) < requiredBytes) {
      await cacheFiles.deletePath(EXPORTS_DIRECTORY);
    }
  };
}
