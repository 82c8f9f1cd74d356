import { createMonitor } from '../services/Monitor';
import type { Services } from '../services/Services';
import type { AppStore } from '../store/loadStore';
import { selectSong } from '../store/songs/songsSlice';
import {
  INITIAL_PLAYBACK_STATE,
  type PlaybackState,
  selectIsPlaying,
} from './playbackState';
import { SessionContext } from './SessionContext';
import { SongSession } from './SongSession';
import type { TrackPlayer } from './TrackPlayer';

export interface Transport {
  /** Starts with the mix's count-in, if it has one. */
  play(): void;
  pause(): void;
  seek(positionMs: number): void;
  skip(deltaMs: number): void;
  getPositionMs(): number;
  retryLoading(): void;
}

const POSITION_INTERVAL_MS = 25;

/** Plays one song at a time, with the settings of that song's mix in the store. */
export class PlaybackEngine {
  readonly state = createMonitor(INITIAL_PLAYBACK_STATE);
  /** The players for PlayerHost to render. */
  readonly players = createMonitor<TrackPlayer[]>([]);
  /** The clock's position, sampled every POSITION_INTERVAL_MS. */
  readonly positionMs = createMonitor(0);
  private readonly isPlaying = createMonitor(false);
  private songId: string | null = null;
  private session: SongSession | null = null;
  private positionTimer: ReturnType<typeof setInterval> | undefined;

  readonly transport: Transport = {
    play: () => this.session?.transport.play(),
    pause: () => this.session?.transport.pause(),
    seek: positionMs => this.session?.transport.seek(positionMs),
    skip: deltaMs =>
      this.transport.seek(this.transport.getPositionMs() + deltaMs),
    getPositionMs: () => this.session?.transport.getPositionMs() ?? 0,
    retryLoading: () => {
      if (this.songId !== null) {
        this.openSong(this.songId);
      }
    },
  };

  constructor(
    private readonly store: AppStore,
    private readonly services: Services,
  ) {
    this.state.subscribe(state => this.handleStateChange(state));
    this.isPlaying.subscribe(services.setScreenAwake);
  }

  openSong(songId: string): void {
    this.closeSong();
    const { store, services, state, players } = this;
    const song = selectSong(store.getState(), songId);
    if (song !== undefined) {
      this.songId = songId;
      this.session = new SongSession(
        new SessionContext(song, store, services, state, players),
      );
      this.session.open();
    }
  }

  /** Does nothing if another song than songId has been opened since. */
  closeSong(songId = this.songId): void {
    if (songId === this.songId) {
      this.session?.close();
      this.session = null;
      this.songId = null;
      this.state.setValue(INITIAL_PLAYBACK_STATE);
    }
  }

  private handleStateChange(state: PlaybackState): void {
    const publishPosition = (): void =>
      this.positionMs.setValue(this.transport.getPositionMs());
    clearInterval(this.positionTimer);
    if (state.clock.rate > 0) {
      this.positionTimer = setInterval(publishPosition, POSITION_INTERVAL_MS);
    }
    publishPosition();
    this.isPlaying.setValue(selectIsPlaying(state));
  }
}
