import type { FileSegment, FileStore } from '../../services/FileStore';

export interface FakeFileStore extends FileStore {
  /** File contents by path. */
  files: Map<string, Uint8Array>;
  /** While true, every write fails as it does on a full disk. */
  isFull: boolean;
}

export function joinSegments(segments: FileSegment[]): Uint8Array {
  const lastSegment = segments[segments.length - 1];
  const content = new Uint8Array(lastSegment.offset + lastSegment.bytes.length);
  segments.forEach(({ offset, bytes }) => content.set(bytes, offset));
  return content;
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Uint8Array>();

  const findPaths = (path: string) =>
    [...files.keys()].filter(filePath => `${filePath}/`.startsWith(`${path}/`));

  function readFile(path: string) {
    const content = files.get(path);
    if (content === undefined) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return content;
  }

  async function writeBytes(path: string, bytes: Uint8Array) {
    if (store.isFull) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    files.set(path, new Uint8Array(bytes));
  }

  const store: FakeFileStore = {
    files,
    isFull: false,
    writeBytes,
    async getSizeBytes(path) {
      const paths = findPaths(path);
      return paths.length === 0
        ? null
        : paths.reduce((sum, filePath) => sum + readFile(filePath).length, 0);
    },
    listDirectory: async path => [
      ...new Set(
        findPaths(path).map(
          filePath => filePath.slice(path.length + 1).split('/')[0],
        ),
      ),
    ],
    getUri: async path => `file:///${path}`,
    readText: async path => Buffer.from(readFile(path)).toString(),
    readBytes: async (path, offset, length) =>
      readFile(path).slice(offset, offset + length),
    writeText: (path, text) => writeBytes(path, Buffer.from(text)),
    appendBytes: (path, bytes) =>
      writeBytes(
        path,
        Buffer.concat([files.get(path) ?? new Uint8Array(), bytes]),
      ),
    writeSparseFile: (path, segments) =>
      writeBytes(path, joinSegments(segments)),
    async moveFile(sourcePath, destinationPath) {
      files.set(destinationPath, readFile(sourcePath));
      files.delete(sourcePath);
    },
    deletePath: async path =>
      findPaths(path).forEach(filePath => files.delete(filePath)),
    createFormPart: async path => new Blob([Buffer.from(readFile(path))]),
    async downloadFile({ url, headers, path, signal }) {
      const response = await fetch(url, { headers, signal });
      await writeBytes(path, new Uint8Array(await response.arrayBuffer()));
      return {
        statusCode: response.status,
        contentLength: Number(response.headers.get('Content-Length')) || null,
      };
    },
  };
  return store;
}
