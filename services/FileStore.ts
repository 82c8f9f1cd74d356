export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export interface DownloadResponse {
  statusCode: number;
  /** null when the response has no Content-Length header. */
  contentLength: number | null;
}

export interface FileSegment {
  offset: number;
  bytes: Uint8Array;
}

/**
 * The files below one root directory. Every path is relative to that root, and every method
 * that creates a file also creates its parent directories.
 */
export interface FileStore {
  /** Returns the size of a file or of a directory's content, or null if path does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Returns the names in a directory; none if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns a URI that a player or an image can load. */
  getUri(path: string): Promise<string>;
  readText(path: string): Promise<string>;
  /** Returns fewer than length bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  writeText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Writes segments, which are sorted and disjoint, with zeros between them. */
  writeSparseFile(path: string, segments: FileSegment[]): Promise<void>;
  /** Replaces an existing file at destinationPath. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns the value that FormData.append needs to upload the file. */
  createFormPart(path: string): Promise<unknown>;
  /** Resolves for any HTTP status. The caller verifies the file before it uses it. */
  downloadFile(request: DownloadRequest): Promise<DownloadResponse>;
}

/** Recognizes Android's message and iOS's error code for a write to a full disk. */
export function isDiskFullError(error: unknown): boolean {
  const { code, message } = Object(error);
  return /ENOSPC|No space left|NSCocoaErrorDomain\W?640/i.test(
    `${code} ${message}`,
  );
}
