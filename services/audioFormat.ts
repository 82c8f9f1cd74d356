import { parseFromTokenizer } from 'music-metadata';
import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
  type ITokenizer,
  ReadAheadTokenizer,
} from 'strtok3';
import type { SourceFormat } from '../model/song';
import { readAiffDuration } from './aiffDuration';
import type { FileStore } from './FileStore';

/** Each read is a native call, so the parser's many small reads are served from larger ones. */
const READ_AHEAD_OPTIONS = { windowSize: 2 ** 14, maxWindowSize: 2 ** 19 };

/** music-metadata names an MP4 container by its brands, as in "M4A/isom/mp42". */
const CONTAINER_PATTERNS: [SourceFormat, RegExp][] = [
  ['mp3', /^MPEG$/],
  ['wav', /^WAVE$/],
  ['aiff', /^AIFF/],
  ['m4a', /\b(M4[AB]|iso.|mp4.|3gp.|dash|qt)\b/],
];

export interface AudioFormat {
  /** null for audio in any other container. */
  sourceFormat: SourceFormat | null;
  /** 0 when the file holds no audio. */
  durationMs: number;
}

class FileStoreTokenizer extends AbstractRandomAccessTokenizer {
  constructor(
    private readonly files: FileStore,
    private readonly path: string,
    readonly fileInfo: IRandomAccessFileInfo,
  ) {
    super();
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions,
  ): Promise<number> {
    const bytes = await this.files.readBytes(this.path, position, length);
    if (bytes.length < length && !mayBeLess) {
      throw new EndOfStreamError();
    }
    target.set(bytes);
    return bytes.length;
  }
}

async function parseAudioFormat(
  tokenizer: ITokenizer,
): Promise<AudioFormat | null> {
  const { format } = await parseFromTokenizer(tokenizer, {
    duration: true,
    skipCovers: true,
    skipPostHeaders: true,
  });
  const { container, hasAudio, duration = 0 } = format;
  if (container === undefined) {
    return null;
  }
  const sourceFormat =
    CONTAINER_PATTERNS.find(([, pattern]) => pattern.test(container))?.[0] ??
    null;
  const durationSeconds =
    sourceFormat === 'aiff' ? await readAiffDuration(tokenizer) : duration;
  return {
    sourceFormat,
    durationMs: hasAudio ? Math.ceil(durationSeconds * 1000) : 0,
  };
}

/**
 * Identifies the file at path by its content. Resolves with null if it cannot be parsed.
 *
 * fileName selects the parser only for content with no signature, such as an MP3 that starts in
 * the middle of a frame.
 */
export async function readAudioFormat(
  files: FileStore,
  path: string,
  fileName: string,
): Promise<AudioFormat | null> {
  const size = (await files.getSizeBytes(path)) ?? 0;
  const tokenizer = new ReadAheadTokenizer(
    new FileStoreTokenizer(files, path, { size, path: fileName }),
    READ_AHEAD_OPTIONS,
  );
  return parseAudioFormat(tokenizer).catch(() => null);
}
