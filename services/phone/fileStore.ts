import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { isResultDirectory } from '../../model/songPaths';
import type { FileSegment, FileStore } from '../FileStore';
import { downloadToPath } from './download';

const SEGMENTS_PER_BATCH = 64;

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

/** Both platforms fill the gap before a write beyond the end of the file with zeros. */
async function writeSegments(
  absolutePath: string,
  segments: FileSegment[],
): Promise<void> {
  const base64Cache = new Map<Uint8Array, string>();
  const writeSegment = ({ offset, bytes }: FileSegment): Promise<void> => {
    const base64 = base64Cache.get(bytes) ?? fromByteArray(bytes);
    base64Cache.set(bytes, base64);
    return fs.write(absolutePath, base64, offset, 'base64');
  };
  await fs.writeFile(absolutePath, '');
  for (let index = 0; index < segments.length; index += SEGMENTS_PER_BATCH) {
    await Promise.all(
      segments.slice(index, index + SEGMENTS_PER_BATCH).map(writeSegment),
    );
  }
}

export function createPhoneFileStore(rootDirectory: string): PhoneFileStore {
  const getAbsolutePath = (path: string): string => `${rootDirectory}/${path}`;
  const getUri = async (path: string): Promise<string> =>
    `file://${getAbsolutePath(path)}`;
  const hasPath = (path: string): Promise<boolean> =>
    fs.exists(getAbsolutePath(path));

  async function prepareFilePath(path: string): Promise<string> {
    const directory = path.split('/').slice(0, -1).join('/');
    await fs.mkdir(getAbsolutePath(directory), {
      // Results are large, and the server can derive them again from the source.
      NSURLIsExcludedFromBackupKey: isResultDirectory(directory),
    });
    return getAbsolutePath(path);
  }

  async function deletePath(path: string): Promise<void> {
    try {
      await fs.unlink(getAbsolutePath(path));
    } catch (error) {
      if (await hasPath(path)) {
        throw error;
      }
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
    async readBytes(path, offset, length) {
      const absolutePath = getAbsolutePath(path);
      const { size } = await fs.stat(absolutePath);
      // Android rejects a read at the end of the file, and iOS reads everything for length 0.
      return offset >= size || length === 0
        ? new Uint8Array()
        : toByteArray(await fs.read(absolutePath, length, offset, 'base64'));
    },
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
    writeSparseFile: async (path, segments) =>
      writeSegments(await prepareFilePath(path), segments),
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
