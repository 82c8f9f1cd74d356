import type { AudioPlayerProps } from '../../../services/AudioPlayer';
import { NativePlayer } from './NativePlayer';

const RATE_WORKAROUND_MS = 100;
const PENDING_SEEK_TOLERANCE_MS = 100;

/** Reproduces ios/Video/RCTVideo.swift of react-native-video 6.19. */
export class IosPlayer extends NativePlayer {
  private storedRate = 1;

  seek(positionMs: number) {
    if (!this.isLoaded) {
      this.moveTo(positionMs + PENDING_SEEK_TOLERANCE_MS);
    } else if (positionMs !== this.positionMs) {
      this.setMotion({ isPlaying: false });
      this.schedule(this.device.seekDurationMs, () => {
        this.moveTo(positionMs);
        this.applyPausedProp();
        this.emit('onSeek', { seekTime: positionMs / 1000 });
      });
    }
  }

  startCall() {
    this.setMotion({ isPlaying: false });
  }

  /** AVPlayer pauses by itself. */
  removeHeadphones() {
    this.setMotion({ isPlaying: false });
  }

  setForeground(isForeground: boolean) {
    if (isForeground) {
      this.applyPausedProp();
    } else {
      this.setMotion({ isPlaying: false });
    }
  }

  protected applyProps({ rate, paused, volume }: AudioPlayerProps) {
    if (this.props.paused !== paused || this.props.volume !== volume) {
      this.applyPausedProp();
    }
    if (this.props.rate !== rate) {
      this.changeRate(this.props.rate ?? 1);
    }
  }

  protected handleEnd() {}

  private changeRate(rate: number) {
    const isDelayed = this.storedRate !== 1;
    if (isDelayed) {
      this.setMotion({ isPlaying: true, rate: 1 });
    }
    this.schedule(isDelayed ? RATE_WORKAROUND_MS : 0, () => {
      this.storedRate = rate;
      this.applyPausedProp();
    });
  }

  private applyPausedProp() {
    this.setMotion({
      isPlaying: this.isLoaded && !this.props.paused && !this.device.isInCall,
      rate: this.storedRate,
    });
  }
}
