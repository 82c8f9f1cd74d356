import type { MixState } from '../model/mix';
import type { Song } from '../model/song';
import { getSongDirectory } from '../model/songPaths';
import type { WritableMonitor } from '../services/Monitor';
import type { Services } from '../services/Services';
import type { AppStore } from '../store/loadStore';
import { mixChanged, selectMix } from '../store/mixesSlice';
import { selectSong } from '../store/songs/songsSlice';
import type { PlaybackState } from './playbackState';
import type { TrackPlayer } from './TrackPlayer';

/** What the parts of an open song share. Once closed, it ignores their late writes. */
export class SessionContext {
  private readonly lifetime = new AbortController();
  /** Aborts when the song is closed. */
  readonly signal = this.lifetime.signal;

  constructor(
    readonly song: Song,
    readonly store: AppStore,
    readonly services: Services,
    private readonly state: WritableMonitor<PlaybackState>,
    private readonly players: WritableMonitor<TrackPlayer[]>,
  ) {}

  getMix(): MixState {
    return selectMix(this.store.getState(), this.song.id);
  }

  changeMix(changes: Partial<MixState>): void {
    const songId = this.song.id;
    if (!this.signal.aborted && selectSong(this.store.getState(), songId)) {
      this.store.dispatch(mixChanged({ songId, changes }));
    }
  }

  getState(): PlaybackState {
    return this.state.getValue();
  }

  updateState(changes: Partial<PlaybackState>): void {
    if (!this.signal.aborted) {
      this.state.setValue({ ...this.getState(), ...changes });
    }
  }

  /** Returns a directory in cacheFiles that is deleted with the song. */
  getCacheDirectory(name: string): string {
    return `${getSongDirectory(this.song.id)}/${name}`;
  }

  /** Renders player. Resolves with whether it has loaded. */
  async mountPlayer(player: TrackPlayer): Promise<boolean> {
    if (this.signal.aborted) {
      return false;
    }
    this.players.setValue([...this.players.getValue(), player]);
    return player.waitUntilLoaded();
  }

  unmountPlayer(player: TrackPlayer): void {
    player.release();
    this.players.setValue(
      this.players.getValue().filter(other => other !== player),
    );
  }

  close(): void {
    this.lifetime.abort();
    this.players.getValue().forEach(player => this.unmountPlayer(player));
  }
}
