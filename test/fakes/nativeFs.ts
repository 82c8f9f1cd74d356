// Reproduces, on the real file system, the behaviour of react-native-fs's native code. Where the
// platforms differ, it takes the stricter one.

import * as nodeFs from 'node:fs';
import type { DownloadFileOptionsT } from '@dr.pogodin/react-native-fs';

export interface NativeDownload {
  options: DownloadFileOptionsT;
  isStopped: boolean;
  resolve(result: { statusCode: number }): void;
}

export const downloads: NativeDownload[] = [];
export const backupExclusions = new Map<string, boolean | undefined>();

export const { readdir, writeFile, appendFile } = nodeFs.promises;

export const exists = async (path: string) => nodeFs.existsSync(path);

export const readFile = async (path: string) =>
  nodeFs.readFileSync(path, 'utf8');

export const stat = async (path: string) => nodeFs.statSync(path);

/** Rejects if path does not exist. */
export const unlink = async (path: string) =>
  nodeFs.rmSync(path, { recursive: true });

export async function readDir(directory: string) {
  return nodeFs
    .readdirSync(directory)
    .map(name => `${directory}/${name}`)
    .map(path => Object.assign(nodeFs.statSync(path), { path }));
}

export async function mkdir(
  path: string,
  options: { NSURLIsExcludedFromBackupKey?: boolean },
) {
  nodeFs.mkdirSync(path, { recursive: true });
  backupExclusions.set(path, options.NSURLIsExcludedFromBackupKey);
}

export async function read(path: string, length: number, offset: number) {
  const remainder = nodeFs.readFileSync(path).subarray(offset);
  if (remainder.length === 0) {
    throw new Error('Android encodes a byte count of -1');
  }
  return remainder.subarray(0, length || undefined).toString('base64');
}

export async function write(path: string, base64: string, offset: number) {
  const descriptor = nodeFs.openSync(path, 'r+');
  nodeFs.writeSync(descriptor, base64, offset, 'base64');
  nodeFs.closeSync(descriptor);
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  if (nodeFs.existsSync(destinationPath)) {
    throw new Error('iOS does not replace an existing file');
  }
  nodeFs.renameSync(sourcePath, destinationPath);
}

/** The promise stays pending until the test resolves it. */
export function downloadFile(options: DownloadFileOptionsT) {
  const jobId = downloads.length;
  const promise = new Promise(resolve =>
    downloads.push({ options, isStopped: false, resolve }),
  );
  return { jobId, promise };
}

export function stopDownload(jobId: number) {
  downloads[jobId].isStopped = true;
}
