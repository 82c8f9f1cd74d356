import type { SongAnalysis } from '../../model/analysis';
import {
  calculateStemLevels,
  FILE_EDGE_BYTES,
  type FileEdges,
  isCompletePng,
  isCompleteWav,
} from '../../model/resultFiles';
import {
  getAnalysisPath,
  getPartialDirectory,
  getResultDirectory,
  getSpectrogramPath,
  getStemPath,
  getWaveformsPath,
} from '../../model/songPaths';
import type { JobSummary } from '../../model/songTransitions';
import { STEM_KINDS } from '../../model/stem';
import { decodeWaveforms, type EncodedWaveforms } from '../../model/waveforms';
import { calculateStemBytes } from '../../model/wavHeader';
import type { FileStore } from '../../services/FileStore';
import {
  type JobDetails,
  ResponseError,
  type ResultFileName,
} from '../../services/JobsApi';
import { AttemptError, type TaskContext } from './task';

const MAX_INVALID_DOWNLOAD_COUNT = 3;
const TEMPORARY_STATUS_CODES = [429, 502, 503, 504];

function summarizeJob(job: JobDetails): JobSummary {
  return {
    durationMs: job.durationMs!,
    bpm: job.bpm,
    beatOffsetMs: job.beatOffsetMs,
    key: job.key,
    stems: STEM_KINDS.map(kind => ({
      kind,
      localUri: null,
      remoteKey: job.stemKeys![kind],
      sampleRate: job.sampleRate!,
      downloaded: false,
    })),
  };
}

async function readFileEdges(
  files: FileStore,
  path: string,
): Promise<FileEdges | null> {
  const sizeBytes = (await files.getSizeBytes(path)) ?? 0;
  if (sizeBytes < FILE_EDGE_BYTES) {
    return null;
  }
  const tailOffset = sizeBytes - FILE_EDGE_BYTES;
  return {
    head: await files.readBytes(path, 0, FILE_EDGE_BYTES),
    tail: await files.readBytes(path, tailOffset, FILE_EDGE_BYTES),
    sizeBytes,
  };
}

/** Resolves with false if the server sent anything but the complete file. */
async function downloadAndVerify(
  { song, services: { documentFiles, jobsApi }, request }: TaskContext,
  name: ResultFileName,
  path: string,
  onProgress?: (fraction: number) => void,
): Promise<boolean> {
  try {
    const download = { jobId: song.jobId!, name, path, onProgress };
    await jobsApi.downloadResult(request, download);
  } catch (error) {
    if (
      error instanceof ResponseError &&
      !TEMPORARY_STATUS_CODES.includes(error.statusCode)
    ) {
      return false;
    }
    throw error;
  }
  const edges = await readFileEdges(documentFiles, path);
  const isComplete = name === 'spectrogram' ? isCompletePng : isCompleteWav;
  return edges !== null && isComplete(edges);
}

/** Only a verified file reaches destinationPath. */
async function saveResultFile(
  context: TaskContext,
  name: ResultFileName,
  destinationPath: string,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const { documentFiles, createUuid } = context.services;
  const partialDirectory = getPartialDirectory(context.song.id);
  for (let count = 0; count < MAX_INVALID_DOWNLOAD_COUNT; count++) {
    // The name is unique because a stopped native download can still write to its file.
    const partialPath = `${partialDirectory}/${createUuid()}`;
    if (await downloadAndVerify(context, name, partialPath, onProgress)) {
      await documentFiles.moveFile(partialPath, destinationPath);
      return;
    }
    await documentFiles.deletePath(partialPath);
  }
  throw new AttemptError('download_failed');
}

/** Skips the stems that an interrupted download has saved. */
async function saveStems(context: TaskContext, job: JobDetails): Promise<void> {
  const { song, services, emitEvent } = context;
  const stemBytes = calculateStemBytes(job.durationMs!, job.sampleRate!);
  for (const [index, kind] of STEM_KINDS.entries()) {
    const path = getStemPath(song.id, kind);
    const reportProgress = (stemFraction: number): void =>
      emitEvent({
        type: 'downloadProgressed',
        fraction: (index + stemFraction) / STEM_KINDS.length,
      });
    if ((await services.documentFiles.getSizeBytes(path)) === null) {
      const remainingBytes = (STEM_KINDS.length - index) * stemBytes;
      if ((await services.getFreeBytes()) < remainingBytes) {
        throw new AttemptError('storage_full');
      }
      await saveResultFile(context, kind, path, reportProgress);
      reportProgress(1);
    }
    emitEvent({ type: 'stemSaved', kind });
  }
}

export async function downloadResults(context: TaskContext): Promise<void> {
  const { song, request, emitEvent } = context;
  const { documentFiles, jobsApi } = context.services;
  const job = await jobsApi.getJob(request, song.jobId!);
  if (song.stems.length === 0) {
    // A song that is split again still has the files of its previous job.
    await documentFiles.deletePath(getResultDirectory(song.id));
    emitEvent({ type: 'downloadStarted', summary: summarizeJob(job) });
  }
  await documentFiles.deletePath(getPartialDirectory(song.id));

  await saveStems(context, job);
  await saveResultFile(context, 'spectrogram', getSpectrogramPath(song.id));
  const waveforms = await jobsApi.getWaveforms(request, song.jobId!);
  await documentFiles.writeText(
    getWaveformsPath(song.id),
    JSON.stringify(waveforms),
  );
  const { chords, beatTimesMs, downbeatTimesMs } = job;
  const analysis: SongAnalysis = { chords, beatTimesMs, downbeatTimesMs };
  await documentFiles.writeText(
    getAnalysisPath(song.id),
    JSON.stringify(analysis),
  );
  emitEvent({
    type: 'downloadFinished',
    stemLevels: calculateStemLevels(
      decodeWaveforms(waveforms as EncodedWaveforms),
    ),
  });
}
