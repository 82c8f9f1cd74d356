import { createClickTrackSegments } from '../model/clickTrack';
import { type CountIn, planCountIn } from '../model/countIn';
import { calculateMetronomeGain } from '../model/metronome';
import { loadBeatGrid } from '../store/clickTrack';
import { ClickPlayer } from './ClickPlayer';
import type { SessionContext } from './SessionContext';
import type { TrackPlayer } from './TrackPlayer';
import { waitForDuration } from './waiting';

/** Silence before the first click, which an audio output that is waking up would cut. */
const LEADING_SILENCE_MS = 150;
const TRAILING_SILENCE_MS = 500;

/**
 * Plays the count-in from a short click track of its own, so that it also works before the
 * start of the song. The track is rendered in real time and plays at rate 1.
 */
export class CountInPlayer {
  private readonly clickPlayer: ClickPlayer;

  constructor(private readonly context: SessionContext) {
    this.clickPlayer = new ClickPlayer(context, 'countIn');
  }

  /**
   * Counts in to positionMs, and resolves leadMs before the stems are due. Resolves early if
   * signal aborts or the count-in cannot be loaded.
   */
  async playCountIn(
    positionMs: number,
    leadMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    const { song, store } = this.context;
    const mix = this.context.getMix();
    const grid = await store.dispatch(loadBeatGrid(song.id)).catch(() => null);
    if (grid === null || signal.aborted) {
      return;
    }
    const plan = planCountIn(grid, positionMs, mix.countInBarCount, mix.speed);
    signal.addEventListener('abort', () => this.clickPlayer.unloadPlayer());
    const player = await this.clickPlayer.loadPlayer(
      {
        key: JSON.stringify(plan),
        writeFile: path => this.writeClickTrack(path, plan),
      },
      signal,
    );
    if (player !== null) {
      player.setControls({ volume: calculateMetronomeGain(mix) });
      player.resume();
      await this.followClicks(player, plan, leadMs, signal);
    }
  }

  private writeClickTrack(path: string, plan: CountIn): Promise<void> {
    const { song, services } = this.context;
    const [{ sampleRate }] = song.stems;
    const durationMs =
      LEADING_SILENCE_MS + plan.songStartMs + TRAILING_SILENCE_MS;
    const frameCount = Math.round((durationMs * sampleRate) / 1000);
    const segments = createClickTrackSegments(
      plan.beats.map(({ timeMs, indexInBar }) => ({
        timeMs: LEADING_SILENCE_MS + timeMs,
        kind: indexInBar === 0 ? 'downbeat' : 'beat',
      })),
      { sampleRate, channelCount: 1, frameCount },
    );
    return services.cacheFiles.writeSparseFile(path, segments);
  }

  /** Publishes each beat, and times the end from the player's position instead of its start. */
  private async followClicks(
    player: TrackPlayer,
    plan: CountIn,
    leadMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    let firstClickTimestampMs = Date.now() + leadMs + LEADING_SILENCE_MS;
    const endMs = plan.songStartMs - leadMs;
    const waitForTime = (timeMs: number): Promise<void> =>
      waitForDuration(firstClickTimestampMs + timeMs - Date.now(), signal);
    const measureFirstClick = async (): Promise<void> => {
      const requestTimestampMs = Date.now();
      const positionMs = await player.readPositionMs();
      if (positionMs !== null && player.isPlaying()) {
        firstClickTimestampMs =
          requestTimestampMs - positionMs + LEADING_SILENCE_MS;
      }
    };
    for (const { timeMs, indexInBar } of plan.beats) {
      await waitForTime(Math.min(timeMs, endMs));
      if (signal.aborted) {
        return;
      }
      this.context.updateState({ countInBeat: indexInBar + 1 });
      measureFirstClick();
    }
    await waitForTime(endMs);
  }
}
