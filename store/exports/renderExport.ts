import { createExportFileName } from '../../model/exportFileName';
import type {
  ExportErrorCode,
  ExportItem,
  ExportJob,
} from '../../model/exportJob';
import { getExportDirectory } from '../../model/exportPaths';
import { calculateExportSpaceBytes } from '../../model/exportSize';
import { EncoderError } from '../../services/Encoder';
import { isDiskFullError } from '../../services/FileStore';
import type { AppThunk } from '../hooks';
import { selectMix } from '../mixesSlice';
import { freeExportSpace } from './exportStorage';
import { renderItem } from './renderItem';

export function getExportErrorCode(error: unknown): ExportErrorCode {
  const encoderCode = error instanceof EncoderError ? error.code : null;
  if (encoderCode === 'storage_full' || isDiskFullError(error)) {
    return 'storage_full';
  }
  return encoderCode === 'invalid_input' ? 'unreadable_stem' : 'render_failed';
}

/** Combines the progress of items, and calls onProgress once for each new percentage. */
function createProgressReporter(
  items: ExportItem[],
  onProgress: (percent: number) => void,
): (itemIndex: number, fraction: number) => void {
  // The MIDI file takes no measurable time and reports no progress.
  const audioItemCount = items.filter(item => item !== 'midi').length;
  const fractions = items.map(() => 0);
  let reportedPercent = 0;
  return (itemIndex, fraction) => {
    fractions[itemIndex] = fraction;
    const total = fractions.reduce((sum, value) => sum + value);
    const percent = Math.floor((100 * total) / audioItemCount);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent);
    }
  };
}

/**
 * Renders the job's files in parallel and returns their paths in cacheFiles. The caller cancels
 * through controller, which a failed file aborts too. A rejection leaves no file.
 */
export function renderExport(
  job: ExportJob,
  controller: AbortController,
  onProgress: (percent: number) => void,
): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { cacheFiles }) => {
    const { songId, items, format } = job;
    const song = getState().songs.entities[songId];
    const mix = selectMix(getState(), songId);
    const directory = getExportDirectory(job, Date.now());
    await dispatch(freeExportSpace(calculateExportSpaceBytes(song, job)));

    const reportProgress = createProgressReporter(items, onProgress);
    const renderings = items.map(async (item, index) => {
      const fileName = createExportFileName(song, mix, item, format);
      const outputPath = `${directory}/${fileName}`;
      await dispatch(
        renderItem(songId, item, {
          outputPath,
          format,
          signal: controller.signal,
          onProgress: fraction => reportProgress(index, fraction),
        }),
      );
      return outputPath;
    });

    try {
      return await Promise.all(renderings);
    } catch (error) {
      controller.abort();
      await Promise.allSettled(renderings);
      await cacheFiles.deletePath(directory);
      throw error;
    }
  };
}
