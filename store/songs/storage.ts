import { EXPORTS_DIRECTORY } from '../../model/exportPaths';
import { SONGS_DIRECTORY } from '../../model/songPaths';
import type { FileStore } from '../../services/FileStore';
import type { Services } from '../../services/Services';

export interface StorageUsage {
  usedBytes: number;
  freeBytes: number;
}

/** Returns the directories of sources and results, of click tracks, and of exports. */
export function listLibraryDirectories({
  cacheFiles,
  documentFiles,
}: Services): { files: FileStore; path: string }[] {
  return [
    { files: documentFiles, path: SONGS_DIRECTORY },
    { files: cacheFiles, path: SONGS_DIRECTORY },
    { files: cacheFiles, path: EXPORTS_DIRECTORY },
  ];
}

export async function measureStorage(
  services: Services,
): Promise<StorageUsage> {
  let usedBytes = 0;
  for (const { files, path } of listLibraryDirectories(services)) {
    usedBytes += (await files.getSizeBytes(path)) ?? 0;
  }
  return { usedBytes, freeBytes: await services.getFreeBytes() };
}
