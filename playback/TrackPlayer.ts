import { shallowEqual } from 'react-redux';
import type { StemKind } from '../model/stem';
import type {
  AudioPlayerHandle,
  AudioPlayerProps,
} from '../services/AudioPlayer';
import { createMonitor } from '../services/Monitor';
import { waitUntil } from './waiting';

export type TrackName = StemKind | 'metronome' | 'countIn';

/** The props that control a player. */
export interface PlayerControls {
  paused: boolean;
  rate: number;
  volume: number;
}

export interface PlayerListener {
  onEnd?(): void;
  onInterruption?(): void;
  /** Called for an error after the player has loaded. */
  onFailure?(): void;
}

/** What the native player has reported. */
interface PlayerState {
  status: 'loading' | 'loaded' | 'failed' | 'released';
  isPlaying: boolean;
  seekTargetMs: number | null;
}

const LOAD_TIMEOUT_MS = 20_000;
const STOP_TIMEOUT_MS = 250;
const SEEK_TIMEOUT_MS = 1000;
const POSITION_TIMEOUT_MS = 1000;
/** Positions cross the bridge as 32-bit floats, and iOS truncates them to 1 ms. */
const POSITION_TOLERANCE_MS = 1.5;

function isSamePosition(positionMs: number | null, otherMs: number): boolean {
  return (
    positionMs !== null &&
    Math.abs(positionMs - otherMs) < POSITION_TOLERANCE_MS
  );
}

let nextKey = 0;

/**
 * One react-native-video instance, with its events turned into promises. An event can be late
 * or missing, so every wait has a timeout.
 */
export class TrackPlayer {
  readonly key = nextKey++;
  readonly controls = createMonitor<PlayerControls>({
    paused: true,
    rate: 1,
    volume: 0,
  });
  private readonly state = createMonitor<PlayerState>({
    status: 'loading',
    isPlaying: false,
    seekTargetMs: null,
  });
  private handle: AudioPlayerHandle | null = null;

  constructor(
    readonly track: TrackName,
    readonly uri: string,
    private readonly listener: PlayerListener = {},
  ) {}

  readonly callbackProps: AudioPlayerProps = {
    ref: handle => {
      this.handle = handle;
    },
    onLoad: () => {
      if (this.hasStatus('loading')) {
        this.updateState({ status: 'loaded' });
      }
    },
    onError: () => {
      const wasLoaded = this.hasStatus('loaded');
      this.updateState({ status: 'failed' });
      if (wasLoaded) {
        this.listener.onFailure?.();
      }
    },
    onSeek: ({ seekTime }) => {
      if (isSamePosition(this.state.getValue().seekTargetMs, seekTime * 1000)) {
        this.updateState({ seekTargetMs: null });
      }
    },
    onPlaybackStateChanged: ({ isPlaying }) => this.updateState({ isPlaying }),
    onEnd: () => {
      if (this.hasStatus('loaded')) {
        this.listener.onEnd?.();
      }
    },
    onAudioBecomingNoisy: () => this.listener.onInterruption?.(),
    onAudioFocusChanged: ({ hasAudioFocus }) => {
      if (!hasAudioFocus) {
        this.listener.onInterruption?.();
      }
    },
  };

  setControls(changes: Partial<PlayerControls>): void {
    const controls = this.controls.getValue();
    const nextControls = { ...controls, ...changes };
    if (!shallowEqual(controls, nextControls)) {
      this.controls.setValue(nextControls);
    }
  }

  resume(): void {
    this.updateState({ isPlaying: true });
    this.setControls({ paused: false });
  }

  /** Returns true from resume() until the player reports a stop. */
  isPlaying(): boolean {
    return this.state.getValue().isPlaying;
  }

  /** Resolves with false if the player fails, times out or is released. */
  async waitUntilLoaded(): Promise<boolean> {
    await waitUntil(
      this.state,
      ({ status }) => status !== 'loading',
      LOAD_TIMEOUT_MS,
    );
    return this.hasStatus('loaded');
  }

  async waitUntilStopped(): Promise<void> {
    await this.waitWhileLoaded(state => !state.isPlaying, STOP_TIMEOUT_MS);
    this.updateState({ isPlaying: false });
  }

  async seek(positionMs: number): Promise<void> {
    // iOS emits no onSeek for a seek to the current position.
    if (isSamePosition(await this.readPositionMs(), positionMs)) {
      return;
    }
    this.updateState({ seekTargetMs: positionMs });
    this.handle?.seek(positionMs / 1000);
    await this.waitWhileLoaded(
      state => state.seekTargetMs === null,
      SEEK_TIMEOUT_MS,
    );
  }

  /** Resolves with null if the native call fails or, as after an unmount, never settles. */
  readPositionMs(): Promise<number | null> {
    const { handle } = this;
    if (handle === null || !this.hasStatus('loaded')) {
      return Promise.resolve(null);
    }
    return new Promise(resolve => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      handle
        .getCurrentPosition()
        .then(
          seconds => resolve(seconds * 1000),
          () => resolve(null),
        )
        .finally(() => clearTimeout(timer));
    });
  }

  /** Ends all waits. */
  release(): void {
    this.updateState({ status: 'released' });
  }

  private hasStatus(status: PlayerState['status']): boolean {
    return this.state.getValue().status === status;
  }

  private updateState(changes: Partial<PlayerState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }

  private waitWhileLoaded(
    predicate: (state: PlayerState) => boolean,
    timeoutMs: number,
  ): Promise<void> {
    return waitUntil(
      this.state,
      state => state.status !== 'loaded' || predicate(state),
      timeoutMs,
    );
  }
}
