import type { FileStore } from '../../services/FileStore';
import { joinSegments } from '../../test/fakes/fileStore';

export interface PreviewFileStore extends FileStore {
  readFile(path: string): Promise<File>;
  writeFile(path: string, content: Blob): Promise<void>;
}

function ignoreNotFound(error: Error): null {
  if (error.name !== 'NotFoundError') {
    throw error;
  }
  return null;
}

async function listEntries(
  directory: FileSystemDirectoryHandle,
): Promise<FileSystemHandle[]> {
  const entries = [];
  for await (const entry of directory.values()) {
    entries.push(entry);
  }
  return entries;
}

async function getEntryBytes(entry: FileSystemHandle): Promise<number> {
  if (entry instanceof FileSystemFileHandle) {
    return (await entry.getFile()).size;
  }
  const children = await listEntries(entry as FileSystemDirectoryHandle);
  const sizes = await Promise.all(children.map(getEntryBytes));
  return sizes.reduce((sum, size) => sum + size, 0);
}

/** Stores files in the browser's origin private file system, which survives a reload. */
export function createPreviewFileStore(rootName: string): PreviewFileStore {
  async function getDirectory(
    names: string[],
    create = false,
  ): Promise<FileSystemDirectoryHandle> {
    let directory = await navigator.storage.getDirectory();
    for (const name of [rootName, ...names]) {
      directory = await directory.getDirectoryHandle(name, { create });
    }
    return directory;
  }

  const getParent = (
    path: string,
    create = false,
  ): Promise<FileSystemDirectoryHandle> =>
    getDirectory(path.split('/').slice(0, -1), create);
  const getName = (path: string): string =>
    path.slice(path.lastIndexOf('/') + 1);

  async function readFile(path: string): Promise<File> {
    const parent = await getParent(path);
    return (await parent.getFileHandle(getName(path))).getFile();
  }

  async function writeFile(
    path: string,
    content: Blob,
    isAppend = false,
  ): Promise<void> {
    const parent = await getParent(path, true);
    const handle = await parent.getFileHandle(getName(path), { create: true });
    const position = isAppend ? (await handle.getFile()).size : 0;
    const stream = await handle.createWritable({ keepExistingData: isAppend });
    await stream.write({ type: 'write', position, data: content });
    await stream.close();
  }

  async function deletePath(path: string): Promise<void> {
    await getParent(path)
      .then(parent => parent.removeEntry(getName(path), { recursive: true }))
      .catch(ignoreNotFound);
  }

  return {
    readFile,
    writeFile,
    deletePath,
    createFormPart: readFile,
    async getSizeBytes(path) {
      const entries = await getParent(path).then(listEntries, ignoreNotFound);
      const entry = entries?.find(({ name }) => name === getName(path));
      return entry ? getEntryBytes(entry) : null;
    },
    async listDirectory(path) {
      const entries = await getDirectory(path.split('/')).then(
        listEntries,
        ignoreNotFound,
      );
      return entries?.map(({ name }) => name) ?? [];
    },
    getUri: async path => URL.createObjectURL(await readFile(path)),
    readText: async path => (await readFile(path)).text(),
    readBytes: async (path, offset, length) =>
      new Uint8Array(
        await (await readFile(path))
          .slice(offset, offset + length)
          .arrayBuffer(),
      ),
    writeText: (path, text) => writeFile(path, new Blob([text])),
    writeBytes: (path, bytes) => writeFile(path, new Blob([bytes as BlobPart])),
    appendBytes: (path, bytes) =>
      writeFile(path, new Blob([bytes as BlobPart]), true),
    writeSparseFile: (path, segments) =>
      writeFile(path, new Blob([joinSegments(segments) as BlobPart])),
    async moveFile(sourcePath, destinationPath) {
      await writeFile(destinationPath, await readFile(sourcePath));
      await deletePath(sourcePath);
    },
    async downloadFile({ url, headers, path, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      await writeFile(path, await response.blob());
      onProgress?.(1);
      return {
        statusCode: response.status,
        contentLength: Number(response.headers.get('Content-Length')) || null,
      };
    },
  };
}
