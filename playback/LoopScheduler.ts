import { getLoopRange } from '../model/loop';
import type { MixState } from '../model/mix';
import { getClockTimestampMs } from './clock';
import { getCuePositionMs } from './cuePosition';
import { LatencyEstimate } from './LatencyEstimate';
import type { PlayerGroup } from './PlayerGroup';
import type { SessionContext } from './SessionContext';

const INITIAL_GAP_MS = 60;
/** A longer gap lengthens the loop instead of replacing more of its last beat. */
const MAX_COMPENSATED_GAP_MS = 150;
const RETRY_DELAY_MS = 50;

export function isLoopActive(mix: MixState): boolean {
  return mix.loopOn && getLoopRange(mix) !== null;
}

/**
 * Times the jump from B to A. The players are silent while they seek, and restart up to 100 ms
 * before A. The jump is early by both amounts, so that A sounds when B would have.
 */
export class LoopScheduler {
  private readonly gap = new LatencyEstimate(
    INITIAL_GAP_MS,
    MAX_COMPENSATED_GAP_MS,
  );
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: SessionContext,
    private readonly group: PlayerGroup,
    private readonly onLoopEnd: () => void,
  ) {}

  /** Records the time from the start of a jump to the first audio after it. */
  recordGap(gapMs: number): void {
    this.gap.addSample(gapMs);
  }

  /** Replaces the scheduled jump. Must be called after each change of the clock or the loop. */
  scheduleJump(): void {
    this.cancelJump();
    const mix = this.context.getMix();
    const { clock } = this.context.getState();
    if (!isLoopActive(mix) || clock.rate === 0) {
      return;
    }
    const { durationMs } = this.context.song;
    const preRollMs =
      mix.loopStartMs - getCuePositionMs(mix.loopStartMs, durationMs);
    const jumpTimestampMs =
      getClockTimestampMs(clock, mix.loopEndMs - preRollMs) -
      this.gap.getLatencyMs();
    this.timer = setTimeout(
      () => this.jumpUnlessStopped(),
      Math.max(jumpTimestampMs - Date.now(), 0),
    );
  }

  cancelJump(): void {
    clearTimeout(this.timer);
  }

  /** A jump would undo an interruption that PositionTracker has not confirmed yet. */
  private jumpUnlessStopped(): void {
    if (this.group.isPlaying()) {
      this.onLoopEnd();
    } else {
      this.timer = setTimeout(() => this.scheduleJump(), RETRY_DELAY_MS);
    }
  }
}
