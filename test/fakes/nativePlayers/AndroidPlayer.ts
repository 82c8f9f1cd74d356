import type { AudioPlayerProps } from '../../../services/AudioPlayer';
import { NativePlayer } from './NativePlayer';

const WAV_CHUNK_MS = 100;
const DEFAULT_BUFFER_MS = 50_000;
const POSITION_REFRESH_MS = 10;

/** Reproduces ReactExoplayerView.java of react-native-video 6.19. */
export class AndroidPlayer extends NativePlayer {
  private playWhenReady = false;
  private isBuffering = false;
  private isForeground = true;
  /** The view's own flag, which stays true after it has abandoned the focus at the end. */
  private hasAudioFocus = false;
  private isFocusListener = false;
  private cancelSeek = () => {};

  seek(targetMs: number) {
    const { bufferConfig } = this.props.source as AudioPlayerProps;
    const bufferMs = bufferConfig?.maxBufferMs ?? DEFAULT_BUFFER_MS;
    const isBuffered =
      targetMs >= this.positionMs && targetMs < this.positionMs + bufferMs;
    const chunkEndMs = Math.ceil(targetMs / WAV_CHUNK_MS) * WAV_CHUNK_MS;
    this.isBuffering = true;
    this.updateMotion();
    this.moveTo(isBuffered ? chunkEndMs : targetMs);
    this.cancelSeek();
    this.cancelSeek = this.schedule(this.device.seekDurationMs, () => {
      this.isBuffering = false;
      this.emit('onSeek', { seekTime: targetMs / 1000 });
      this.updateMotion();
    });
  }

  /** Each player's position is as old as the last cycle of its own playback thread. */
  getReportedPositionMs() {
    const phaseMs = 3 * [...this.device.players].indexOf(this);
    const ageMs = (Date.now() + phaseMs) % POSITION_REFRESH_MS;
    const startMs = this.starts[this.starts.length - 1]?.positionMs;
    return this.isPlaying
      ? Math.floor(Math.max(this.positionMs - ageMs * this.rate, startMs))
      : Math.floor(this.positionMs);
  }

  startCall() {
    if (this.isFocusListener) {
      this.emit('onAudioFocusChanged', { hasAudioFocus: false });
    }
  }

  removeHeadphones() {
    this.emit('onAudioBecomingNoisy');
  }

  setForeground(isForeground: boolean) {
    this.isForeground = isForeground;
    this.setPlayWhenReady(isForeground && !this.props.paused);
    if (isForeground) {
      this.receiveProps(this.handlers);
    }
  }

  /** React Native mounts nothing while the activity is paused. */
  protected mountProps(props: AudioPlayerProps) {
    if (this.isForeground) {
      super.mountProps(props);
    }
  }

  protected applyProps({ paused }: AudioPlayerProps) {
    this.setMotion({ rate: this.props.rate });
    if (this.props.paused !== paused) {
      this.setPlayWhenReady(!this.props.paused);
    }
  }

  protected handleEnd() {
    this.isFocusListener = false;
  }

  private setPlayWhenReady(playWhenReady: boolean) {
    this.playWhenReady = playWhenReady && this.requestFocus();
    this.updateMotion();
  }

  private requestFocus() {
    if (this.props.disableFocus || this.hasAudioFocus) {
      return true;
    }
    if (!this.device.isInCall) {
      this.device.players.forEach(other =>
        (other as AndroidPlayer).loseFocus(),
      );
      this.hasAudioFocus = true;
      this.isFocusListener = true;
    }
    return this.hasAudioFocus;
  }

  private loseFocus() {
    if (this.isFocusListener) {
      this.isFocusListener = false;
      this.hasAudioFocus = false;
      this.emit('onAudioFocusChanged', { hasAudioFocus: false });
      this.setPlayWhenReady(false);
    }
  }

  private updateMotion() {
    const isReady = this.isLoaded && !this.isBuffering;
    this.setMotion({ isPlaying: this.playWhenReady && isReady });
  }
}
