import type { StemKind } from '../model/stem';
import type { components } from './api/schema';

type Schemas = components['schemas'];

export type DiagnosticsEvent = Schemas['DiagnosticsEvent'];
export type ErrorCode = Schemas['ErrorCode'];
export type Health = Schemas['Health'];
export type JobDetails = Schemas['JobDetails'];
export type JobErrorCode = Schemas['JobErrorCode'];
export type JobWaveforms = Schemas['Waveforms'];
export type JobProgress = Pick<
  JobDetails,
  'status' | 'progress' | 'stage' | 'error' | 'queuePosition'
>;

/** The server answered with an error status, or with a body that is not the expected one. */
export class ResponseError extends Error {
  constructor(
    readonly statusCode: number,
    /** null when the response has no error body of ours, as from a proxy. */
    readonly code: ErrorCode | null,
  ) {
    super(`Unexpected response: status ${statusCode}, code ${code}`);
  }
}

/** No complete response arrived: the connection failed, timed out or was aborted. */
export class ConnectionError extends Error {}

export interface RequestContext {
  /** Base URL, with no trailing slash. */
  serverUrl: string;
  deviceId: string;
  signal: AbortSignal;
}

export interface JobUpload {
  /** Path in the documents directory. */
  sourcePath: string;
  title: string;
  /** Requests with the same key create one job. */
  idempotencyKey: string;
  onProgress(fraction: number): void;
}

export type ResultFileName = StemKind | 'spectrogram';

export interface ResultDownload {
  jobId: string;
  name: ResultFileName;
  /** Path in the documents directory. A failed download can leave a partial file there. */
  path: string;
  onProgress?(fraction: number): void;
}

/** The Sixstem server. Requests reject with a ResponseError or a ConnectionError. */
export interface JobsApi {
  /** Resolves with the job ID. */
  createJob(context: RequestContext, upload: JobUpload): Promise<string>;
  getJob(context: RequestContext, jobId: string): Promise<JobDetails>;
  getWaveforms(context: RequestContext, jobId: string): Promise<JobWaveforms>;
  downloadResult(
    context: RequestContext,
    download: ResultDownload,
  ): Promise<void>;
  deleteJob(context: RequestContext, jobId: string): Promise<void>;
  /** Reports live progress until context.signal aborts or the connection closes. */
  subscribeToJob(
    context: RequestContext,
    jobId: string,
    listener: (progress: JobProgress) => void,
  ): void;
  sendDiagnostics(serverUrl: string, events: DiagnosticsEvent[]): Promise<void>;
  /** Also resolves when the server reports a component as unavailable. */
  getHealth(serverUrl: string): Promise<Health>;
}
