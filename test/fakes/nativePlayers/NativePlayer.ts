import type { TrackName } from '../../../playback/TrackPlayer';
import type { AudioPlayerProps } from '../../../services/AudioPlayer';

export type EventName = Extract<keyof AudioPlayerProps, `on${string}`>;

/** Conditions that all players of a fake device share. */
export interface AudioDevice {
  players: Set<NativePlayer>;
  /** Length of every stem and of the metronome. */
  durationMs: number;
  /** Delay from a render to the native view. Commands such as seek are not delayed. */
  propDelayMs: number;
  eventDelayMs: number;
  seekDurationMs: number;
  /** Delay from the request to play to the first audio. */
  startLatencyMs: number;
  droppedEvents: Set<EventName>;
  isInCall: boolean;
}

interface PlayerStart {
  positionMs: number;
  /** The value of Date.now() at the first audio. */
  startedAtMs: number;
  rate: number;
  volume: number;
}

/** What the iOS and Android players of react-native-video have in common. */
export abstract class NativePlayer {
  /** Event handlers stay in JavaScript, so they do not wait for propDelayMs. */
  handlers: AudioPlayerProps = {};
  isLoaded = false;
  isPlaying = false;
  rate = 1;
  /** One entry for each time that the player has started. */
  readonly starts: PlayerStart[] = [];
  private anchor = { positionMs: 0, timestampMs: 0 };
  private cancelEnd = () => {};
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();

  constructor(
    readonly track: TrackName,
    protected readonly device: AudioDevice,
    public props: AudioPlayerProps,
  ) {}

  abstract seek(positionMs: number): void;
  abstract startCall(): void;
  abstract removeHeadphones(): void;
  abstract setForeground(isForeground: boolean): void;
  protected abstract applyProps(previousProps: AudioPlayerProps): void;
  protected abstract handleEnd(): void;

  get volume() {
    return Math.min(this.props.volume ?? 1, 1);
  }

  get positionMs() {
    const elapsedMs = Math.max(Date.now() - this.anchor.timestampMs, 0);
    const advanceMs = this.isPlaying ? elapsedMs * this.rate : 0;
    return Math.min(this.anchor.positionMs + advanceMs, this.device.durationMs);
  }

  receiveProps(props: AudioPlayerProps) {
    this.handlers = props;
    this.schedule(this.device.propDelayMs, () => this.mountProps(props));
  }

  finishLoading(isReadable: boolean) {
    this.isLoaded = isReadable;
    this.emit(isReadable ? 'onLoad' : 'onError');
  }

  getReportedPositionMs() {
    return this.positionMs;
  }

  /** Moves the audio without an event, as a buffer underrun does. */
  moveTo(positionMs: number) {
    this.setMotion({ positionMs });
  }

  emit(name: EventName, payload: object = {}) {
    if (!this.device.droppedEvents.has(name)) {
      this.schedule(Math.max(this.device.eventDelayMs, 1), () =>
        (this.handlers[name] as ((event: object) => void) | undefined)?.(
          payload,
        ),
      );
    }
  }

  release() {
    this.timers.forEach(clearTimeout);
    this.device.players.delete(this);
  }

  protected mountProps(props: AudioPlayerProps) {
    const previousProps = this.props;
    this.props = props;
    this.applyProps(previousProps);
  }

  protected setMotion({
    isPlaying = this.isPlaying,
    positionMs = this.positionMs,
    rate = this.rate,
  }) {
    const isStarting = isPlaying && !this.isPlaying;
    const timestampMs = isStarting
      ? Date.now() + this.device.startLatencyMs
      : Math.max(Date.now(), this.anchor.timestampMs);
    if (isStarting) {
      const { volume } = this;
      this.starts.push({ positionMs, startedAtMs: timestampMs, rate, volume });
    }
    if (isPlaying !== this.isPlaying) {
      this.emit('onPlaybackStateChanged', { isPlaying });
    }
    Object.assign(this, { isPlaying, rate });
    this.anchor = { positionMs, timestampMs };
    this.cancelEnd();
    if (isPlaying) {
      const endMs = timestampMs + (this.device.durationMs - positionMs) / rate;
      this.cancelEnd = this.schedule(Math.max(endMs - Date.now(), 1), () => {
        this.setMotion({ isPlaying: false });
        this.emit('onEnd');
        this.handleEnd();
      });
    }
  }

  /** Runs action after delayMs, or at once if that is 0. Returns a function that cancels it. */
  protected schedule(delayMs: number, action: () => void) {
    if (delayMs === 0) {
      action();
      return () => {};
    }
    const timer = setTimeout(action, delayMs);
    this.timers.add(timer);
    return () => clearTimeout(timer);
  }
}
