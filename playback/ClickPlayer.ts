import type { SessionContext } from './SessionContext';
import { TrackPlayer } from './TrackPlayer';

export interface ClickSource {
  /** Equal keys denote equal files. */
  key: string;
  /** Writes the WAV file to path in cacheFiles. */
  writeFile(path: string): Promise<void>;
}

/** Renders a click track and mounts a player for it. The cache holds one file at a time. */
export class ClickPlayer {
  private file: { key: string; path: string } | null = null;
  private lastFileOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: SessionContext,
    private readonly track: 'metronome' | 'countIn',
    private readonly onFailure?: () => void,
  ) {
    context.signal.addEventListener('abort', () =>
      this.enqueueFileOperation(async () => {
        if (this.file !== null) {
          await context.services.cacheFiles.deletePath(this.file.path);
        }
      }),
    );
  }

  /**
   * Resolves with a loaded player, which stays mounted until signal aborts. Resolves with null if
   * rendering or loading fails, or if signal aborts first.
   */
  async loadPlayer(
    source: ClickSource,
    signal: AbortSignal,
  ): Promise<TrackPlayer | null> {
    const uri = await this.enqueueFileOperation(async () =>
      signal.aborted ? null : this.prepareFile(source),
    );
    if (uri === null || signal.aborted) {
      return null;
    }
    const { track, onFailure } = this;
    const player = new TrackPlayer(track, uri, { onFailure });
    signal.addEventListener('abort', () => this.context.unmountPlayer(player));
    const isLoaded = await this.context.mountPlayer(player);
    return isLoaded && !signal.aborted ? player : null;
  }

  /** Returns the URI of source's file, which is rendered unless it is still in the cache. */
  private async prepareFile({ key, writeFile }: ClickSource): Promise<string> {
    const { cacheFiles, createUuid } = this.context.services;
    if (
      this.file?.key !== key ||
      (await cacheFiles.getSizeBytes(this.file.path)) === null
    ) {
      const directory = this.context.getCacheDirectory(this.track);
      const path = `${directory}/${createUuid()}.wav`;
      this.file = null;
      await cacheFiles.deletePath(directory);
      await writeFile(path).catch(async error => {
        await cacheFiles.deletePath(path);
        throw error;
      });
      this.file = { key, path };
    }
    return cacheFiles.getUri(this.file.path);
  }

  /** Runs operation after the previous one. Resolves with null if it fails. */
  private enqueueFileOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result | null> {
    const result = this.lastFileOperation.then(operation).catch(() => null);
    this.lastFileOperation = result;
    return result;
  }
}
