import type { FileStore } from '../FileStore';
import {
  ConnectionError,
  type Health,
  type JobsApi,
  type JobUpload,
  type RequestContext,
  ResponseError,
  type ResultDownload,
} from '../JobsApi';
import { httpClient } from './httpClient';
import type { components } from './schema';

/** An upload can take any time, so its timeout runs from the last progress event. */
const UPLOAD_IDLE_TIMEOUT_MS = 120_000;

function createRequestOptions({ deviceId, signal }: RequestContext): {
  headers: Record<string, string>;
  signal: AbortSignal;
} {
  return { headers: { 'X-Device-Id': deviceId }, signal };
}

function getJobUrl({ serverUrl }: RequestContext, jobId: string): string {
  return `${serverUrl}/jobs/${encodeURIComponent(jobId)}`;
}

async function uploadSource(
  files: FileStore,
  context: RequestContext,
  { sourcePath, title, idempotencyKey, onProgress }: JobUpload,
): Promise<string> {
  const body = new FormData();
  body.append('title', title);
  body.append('file', (await files.createFormPart(sourcePath)) as Blob);

  const { headers, signal } = createRequestOptions(context);
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
  signal.addEventListener('abort', abortUpload);
  if (signal.aborted) {
    abortUpload();
  }
  try {
    const response = await httpClient.post<components['schemas']['JobCreated']>(
      `${context.serverUrl}/jobs`,
      body,
      {
        headers: { ...headers, 'Idempotency-Key': idempotencyKey },
        signal: controller.signal,
        timeout: 0,
        onUploadProgress({ progress = 0 }) {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
          onProgress(progress);
        },
      },
    );
    return response.data.jobId;
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', abortUpload);
  }
}

async function downloadResult(
  files: FileStore,
  context: RequestContext,
  { jobId, name, path, onProgress }: ResultDownload,
): Promise<void> {
  const route = name === 'spectrogram' ? name : `stems/${name}`;
  const { statusCode, contentLength } = await files
    .downloadFile({
      ...createRequestOptions(context),
      url: `${getJobUrl(context, jobId)}/${route}`,
      path,
      onProgress,
    })
    .catch((error: Error) => {
      throw new ConnectionError(error.message);
    });
  if (statusCode !== 200) {
    throw new ResponseError(statusCode, null);
  }
  const sizeBytes = (await files.getSizeBytes(path)) ?? 0;
  if (sizeBytes < (contentLength ?? 0)) {
    throw new ConnectionError(
      `Received ${sizeBytes} of ${contentLength} bytes for ${name}`,
    );
  }
}

export function createHttpJobsApi(documentFiles: FileStore): JobsApi {
  return {
    createJob: (context, upload) =>
      uploadSource(documentFiles, context, upload),
    downloadResult: (context, download) =>
      downloadResult(documentFiles, context, download),
    async getJob(context, jobId) {
      const url = getJobUrl(context, jobId);
      return (await httpClient.get(url, createRequestOptions(context))).data;
    },
    async getWaveforms(context, jobId) {
      const url = `${getJobUrl(context, jobId)}/waveforms`;
      return (await httpClient.get(url, createRequestOptions(context))).data;
    },
    async deleteJob(context, jobId) {
      const url = getJobUrl(context, jobId);
      await httpClient.delete(url, createRequestOptions(context));
    },
    subscribeToJob(context, jobId, listener) {
      const socket = new WebSocket(
        `${getJobUrl(context, jobId).replace(/^http/, 'ws')}/events`,
      );
      // Android ignores close() on a socket that is still connecting.
      socket.onopen = () =>
        context.signal.aborted
          ? socket.close()
          : socket.send(JSON.stringify({ deviceId: context.deviceId }));
      socket.onmessage = event => listener(JSON.parse(event.data));
      context.signal.addEventListener('abort', () => socket.close());
    },
    async sendDiagnostics(serverUrl, events) {
      await httpClient.post(`${serverUrl}/diagnostics`, { events });
    },
    async getHealth(serverUrl) {
      const { status, data } = await httpClient.get<Health>(
        `${serverUrl}/health`,
        { validateStatus: statusCode => [200, 503].includes(statusCode) },
      );
      // Many other servers have a route of this name.
      if (typeof data.models !== 'boolean') {
        throw new ResponseError(status, null);
      }
      return data;
    },
  };
}
