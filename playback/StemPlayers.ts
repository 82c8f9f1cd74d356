import { getStemPath } from '../model/songPaths';
import { STEM_KINDS, type StemKind } from '../model/stem';
import type { PlayerGroup } from './PlayerGroup';
import type { SessionContext } from './SessionContext';
import { TrackPlayer } from './TrackPlayer';

/** On Android each player that requests audio focus pauses the others, so only one does. */
export const FOCUS_HOLDER: StemKind = 'vocals';

export interface StemListener {
  onEnd(): void;
  /** Called when a new player has replaced one in the group. */
  onRemount(): void;
  onInterruption(): void;
  onFailure(failedStems: StemKind[]): void;
}

/** Loads the six stems into a PlayerGroup. */
export class StemPlayers {
  constructor(
    private readonly context: SessionContext,
    private readonly group: PlayerGroup,
    private readonly listener: StemListener,
  ) {}

  /** Resolves with false, after calling onFailure, if a stem is missing or unreadable. */
  async loadStems(): Promise<boolean> {
    const results = await Promise.all(
      STEM_KINDS.map(kind => this.loadStem(kind).catch(() => false)),
    );
    const failedStems = STEM_KINDS.filter((_, index) => !results[index]);
    if (failedStems.length > 0) {
      this.listener.onFailure(failedStems);
    }
    return failedStems.length === 0;
  }

  private async loadStem(kind: StemKind): Promise<boolean> {
    const { song, services } = this.context;
    const path = getStemPath(song.id, kind);
    const sizeBytes = await services.documentFiles.getSizeBytes(path);
    return (
      sizeBytes !== null &&
      this.mountStem(kind, await services.documentFiles.getUri(path))
    );
  }

  private mountStem(kind: StemKind, uri: string): Promise<boolean> {
    const player = new TrackPlayer(kind, uri, {
      onInterruption: this.listener.onInterruption,
      onFailure: () => this.listener.onFailure([kind]),
      onEnd: () => {
        this.listener.onEnd();
        if (kind === FOCUS_HOLDER) {
          this.remountFocusHolder(player);
        }
      },
    });
    this.group.addPlayer(player);
    return this.context.mountPlayer(player);
  }

  /** An Android player abandons audio focus at the end of its file and never requests it again. */
  private async remountFocusHolder(player: TrackPlayer): Promise<void> {
    this.context.unmountPlayer(player);
    const loading = this.mountStem(FOCUS_HOLDER, player.uri);
    this.listener.onRemount();
    if (!(await loading)) {
      this.listener.onFailure([FOCUS_HOLDER]);
    }
  }
}
