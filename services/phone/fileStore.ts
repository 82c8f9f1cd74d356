import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type {
  DownloadRequest,
  DownloadResponse,
  FileStore,
} from '../FileStore';

const DOWNLOAD_PROGRESS_INTERVAL_MS = 250;

export interface PhoneFileStore extends FileStore {
  getAbsolutePath(path: string): string;
  /** Creates the parent directories of path and returns its absolute form. */
  prepareFilePath(path: string): Promise<string>;
}

async function getDirectoryBytes(absolutePath: string): Promise<number> {
  const entries = await fs.readDir(absolutePath);
  const sizes = await Promise.all(
    entries.map(entry =>
      entry.isDirectory() ? getDirectoryBytes(entry.path) : entry.size,
    ),
  );
  return sizes.reduce((sum, size) => sum + size, 0);
}

function downloadToPath(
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
    const { jobId, promise } = fs.downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      progressInterval: DOWNLOAD_PROGRESS_INTERVAL_MS,
      begin: event => {
        contentLength = event.contentLength < 0 ? null : event.contentLength;
      },
      progress: event =>
        contentLength && onProgress?.(event.bytesWritten / contentLength),
      // iOS leaves the promise of an interrupted, resumable download pending.
      resumable: rejectAsStopped,
    });
    const stopDownload = (): void => {
      fs.stopDownload(jobId);
      rejectAsStopped();
    };
    signal.addEventListener('abort', stopDownload);
    promise
      .then(({ statusCode }) => resolve({ statusCode, contentLength }), reject)
      .finally(() => signal.removeEventListener('abort', stopDownload));
  });
}

export function createPhoneFileStore(rootDirectory: string): PhoneFileStore {
  const getAbsolutePath = (path: string): string => `${rootDirectory}/${path}`;
  const getUri = async (path: string): Promise<string> =>
    `file://${getAbsolutePath(path)}`;
  const hasPath = (path: string): Promise<boolean> =>
    fs.exists(getAbsolutePath(path));

  async function prepareFilePath(path: string): Promise<string> {
    const absolutePath = getAbsolutePath(path);
    await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    return absolutePath;
  }

  async function deletePath(path: string): Promise<void> {
    if (await hasPath(path)) {
      await fs.unlink(getAbsolutePath(path));
    }
  }

  return {
    getAbsolutePath,
    prepareFilePath,
    getUri,
    deletePath,
    async getSizeBytes(path) {
      if (!(await hasPath(path))) {
        return null;
      }
      const entry = await fs.stat(getAbsolutePath(path));
      return entry.isDirectory()
        ? getDirectoryBytes(getAbsolutePath(path))
        : entry.size;
    },
    listDirectory: async path =>
      (await hasPath(path)) ? fs.readdir(getAbsolutePath(path)) : [],
    readText: path => fs.readFile(getAbsolutePath(path)),
    readBytes: async (path, offset, length) =>
      toByteArray(
        await fs.read(getAbsolutePath(path), length, offset, 'base64'),
      ),
    writeText: async (path, text) =>
      fs.writeFile(await prepareFilePath(path), text),
    writeBytes: async (path, bytes) =>
      fs.writeFile(await prepareFilePath(path), fromByteArray(bytes), 'base64'),
    appendBytes: async (path, bytes) =>
      fs.appendFile(
        await prepareFilePath(path),
        fromByteArray(bytes),
        'base64',
      ),
    async moveFile(sourcePath, destinationPath) {
      // iOS refuses to move a file onto an existing one.
      await deletePath(destinationPath);
      await fs.moveFile(
        getAbsolutePath(sourcePath),
        await prepareFilePath(destinationPath),
      );
    },
    createFormPart: async path => ({
      uri: await getUri(path),
      name: path.slice(path.lastIndexOf('/') + 1),
      type: 'application/octet-stream',
    }),
    downloadFile: async request =>
      downloadToPath(request, await prepareFilePath(request.path)),
  };
}
