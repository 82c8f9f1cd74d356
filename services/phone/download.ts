import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import type { DownloadRequest, DownloadResponse } from '../FileStore';

const PROGRESS_INTERVAL_MS = 250;
const TIMEOUT_MS = 30_000;

export function downloadToPath(
  { url, headers, signal, onProgress }: DownloadRequest,
  absolutePath: string,
): Promise<DownloadResponse> {
  return new Promise((resolve, reject) => {
    const rejectAsStopped = (): void =>
      reject(new Error(`Download to ${absolutePath} stopped`));
    if (signal.aborted) {
      rejectAsStopped();
      return;
    }
    let contentLength: number | null = null;
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      cacheable: false,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: event => {
        contentLength = event.contentLength < 0 ? null : event.contentLength;
      },
      progress: event =>
        contentLength && onProgress?.(event.bytesWritten / contentLength),
      // iOS leaves the promise of an interrupted, resumable download pending.
      resumable: rejectAsStopped,
    });
    const abortDownload = (): void => {
      stopDownload(jobId);
      rejectAsStopped();
    };
    signal.addEventListener('abort', abortDownload);
    promise
      .then(({ statusCode }) => resolve({ statusCode, contentLength }), reject)
      .finally(() => signal.removeEventListener('abort', abortDownload));
  });
}
