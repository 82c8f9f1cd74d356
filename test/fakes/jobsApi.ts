import { mapStemKinds } from '../../model/stem';
import type { FileStore } from '../../services/FileStore';
import {
  ConnectionError,
  type DiagnosticsEvent,
  type Health,
  type JobDetails,
  type JobProgress,
  type JobsApi,
  type RequestContext,
  ResponseError,
} from '../../services/JobsApi';
import {
  createSampleSong,
  type SampleSong,
} from './sampleSong/createSampleSong';
import { CYCLE_MS, SAMPLE_BPM, SAMPLE_KEY } from './sampleSong/score';

/** "hang" never answers, "refuse" refuses the connection, and an error is the server's answer. */
export type Fault = 'hang' | 'refuse' | ResponseError;

export interface FakeJob {
  deviceId: string;
  idempotencyKey: string;
  title: string;
  pollCount: number;
}

export interface FakeJobsApi extends JobsApi {
  jobs: Map<string, FakeJob>;
  /** What successive polls of a job report. The last step repeats. */
  steps: Partial<JobProgress>[];
  faults: Partial<Record<keyof JobsApi, Fault>>;
  health: Health;
  diagnosticsEvents: DiagnosticsEvent[];
  /** Sends a message to every open subscription. */
  publishProgress(step: Partial<JobProgress>): void;
}

const RETENTION_MS = 7 * 24 * 3600_000;

const DEFAULT_STEPS: Partial<JobProgress>[] = [
  { status: 'queued', queuePosition: 1 },
  { status: 'separating', stage: 'separation', progress: 45 },
  { status: 'analysing', stage: 'chords', progress: 90 },
  { status: 'done', progress: 100 },
];

function createProgress(step: Partial<JobProgress>): JobProgress {
  return {
    status: 'separating',
    progress: 0,
    stage: null,
    error: null,
    queuePosition: null,
    ...step,
  };
}

/** An in-memory server whose every job results in ten seconds of the sample song. */
export function createFakeJobsApi(
  documentFiles: FileStore,
  sampleRate = 8000,
): FakeJobsApi {
  const listeners = new Set<(progress: JobProgress) => void>();
  let sampleSong: SampleSong | undefined;
  const getSampleSong = () =>
    (sampleSong ??= createSampleSong(CYCLE_MS, sampleRate));

  async function applyFault(method: keyof JobsApi, signal?: AbortSignal) {
    const fault = api.faults[method];
    if (fault === 'hang' && !signal?.aborted) {
      await new Promise(resolve => signal?.addEventListener('abort', resolve));
    }
    if (fault === 'refuse' || signal?.aborted) {
      throw new ConnectionError(`${method} received no response`);
    }
    if (fault instanceof ResponseError) {
      throw fault;
    }
  }

  function findJob({ deviceId }: RequestContext, jobId: string) {
    const job = api.jobs.get(jobId);
    if (job?.deviceId !== deviceId) {
      throw new ResponseError(404, 'job_not_found');
    }
    return job;
  }

  function createDetails(progress: JobProgress): JobDetails {
    const isDone = progress.status === 'done';
    return {
      ...progress,
      ...(isDone
        ? getSampleSong().analysis
        : { chords: [], beatTimesMs: [], downbeatTimesMs: [] }),
      key: isDone ? SAMPLE_KEY : null,
      bpm: isDone ? SAMPLE_BPM : null,
      beatOffsetMs: isDone ? 0 : null,
      stemKeys: isDone ? mapStemKinds(kind => `${kind}.wav`) : null,
      sampleRate: isDone ? sampleRate : null,
      durationMs: isDone ? CYCLE_MS : null,
      expiresAt: new Date(Date.now() + RETENTION_MS).toISOString(),
    };
  }

  const api: FakeJobsApi = {
    jobs: new Map(),
    steps: DEFAULT_STEPS,
    faults: {},
    health: { database: true, redis: true, workers: true, models: true },
    diagnosticsEvents: [],
    publishProgress: step =>
      listeners.forEach(listener => listener(createProgress(step))),
    async createJob({ deviceId, signal }, upload) {
      const { title, idempotencyKey, onProgress } = upload;
      if (api.faults.createJob !== 'refuse') {
        onProgress(0.35);
      }
      await applyFault('createJob', signal);
      const jobId = `job-${idempotencyKey}`;
      if (!api.jobs.has(jobId)) {
        api.jobs.set(jobId, { deviceId, idempotencyKey, title, pollCount: 0 });
      }
      return jobId;
    },
    async getJob(context, jobId) {
      await applyFault('getJob', context.signal);
      const job = findJob(context, jobId);
      const stepIndex = Math.min(job.pollCount++, api.steps.length - 1);
      return createDetails(createProgress(api.steps[stepIndex]));
    },
    async getWaveforms(context, jobId) {
      await applyFault('getWaveforms', context.signal);
      findJob(context, jobId);
      return getSampleSong().waveforms;
    },
    async downloadResult(context, { jobId, name, path }) {
      await applyFault('downloadResult', context.signal);
      findJob(context, jobId);
      const { spectrogram, stems } = getSampleSong();
      await documentFiles.writeBytes(path, { ...stems, spectrogram }[name]);
    },
    async deleteJob(context, jobId) {
      await applyFault('deleteJob', context.signal);
      findJob(context, jobId);
      api.jobs.delete(jobId);
    },
    subscribeToJob({ signal }, _jobId, listener) {
      listeners.add(listener);
      signal.addEventListener('abort', () => listeners.delete(listener));
    },
    async sendDiagnostics(_serverUrl, events) {
      await applyFault('sendDiagnostics');
      api.diagnosticsEvents.push(...events);
    },
    async getHealth() {
      await applyFault('getHealth');
      return api.health;
    },
  };
  return api;
}
