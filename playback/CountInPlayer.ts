import { createClickTrackSegments } from '../model/clickTrack';
import { type CountIn, planCountIn } from '../model/countIn';
import { calculateMetronomeGain } from '../model/metronome';
import { loadBeatGrid } from '../store/clickTrack';
import { ClickPlayer } from './ClickPlayer';
import type { LatencyEstimate } from './LatencyEstimate';
import type { SessionContext } from './SessionContext';
import type { TrackPlayer } from './TrackPlayer';
import { waitForDuration } from './waiting';

/** Silence before the first click, which an audio output that is waking up would cut. */
const LEADING_SILENCE_MS = 150;
const TRAILING_SILENCE_MS = 500;
const START_POLL_INTERVAL_MS = 50;
const START_TIMEOUT_MS = 1000;

/** Resolves with the time at which player's audio started, or with null if it does not start. */
async function measureAudioStart(
  player: TrackPlayer,
  signal: AbortSignal,
): Promise<number | null> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!signal.aborted && Date.now() < deadlineMs) {
    const requestTimestampMs = Date.now();
    const positionMs = await player.readPositionMs();
    if (positionMs !== null && positionMs > 0) {
      return requestTimestampMs - positionMs;
    }
    await waitForDuration(START_POLL_INTERVAL_MS, signal);
  }
  return null;
}

/**
 * Plays the count-in from a short click track of its own, so that it also works before the
 * start of the song. The track is rendered in real time and plays at rate 1.
 */
export class CountInPlayer {
  private readonly clickPlayer: ClickPlayer;

  constructor(
    private readonly context: SessionContext,
    private readonly startLatency: LatencyEstimate,
  ) {
    this.clickPlayer = new ClickPlayer(context, 'countIn');
  }

  /**
   * Counts in to positionMs, and resolves when the stems must resume. Resolves early if
   * signal aborts or the count-in cannot be loaded.
   */
  async playCountIn(positionMs: number, signal: AbortSignal): Promise<void> {
    const { song, store } = this.context;
    const mix = this.context.getMix();
    const grid = await store.dispatch(loadBeatGrid(song.id)).catch(() => null);
    if (grid === null || signal.aborted) {
      return;
    }
    const plan = planCountIn(grid, positionMs, mix.countInBarCount, mix.speed);
    const player = await this.clickPlayer.loadPlayer(
      {
        key: JSON.stringify(plan),
        writeFile: path => this.writeClickTrack(path, plan),
      },
      signal,
    );
    if (player !== null) {
      player.setControls({ volume: calculateMetronomeGain(mix) });
      await this.playClicks(player, plan, signal);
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

  private async playClicks(
    player: TrackPlayer,
    plan: CountIn,
    signal: AbortSignal,
  ): Promise<void> {
    const resumeTimestampMs = Date.now();
    player.resume();
    await waitForDuration(LEADING_SILENCE_MS, signal);
    const audioStartMs = await measureAudioStart(player, signal);
    if (audioStartMs === null) {
      return;
    }
    this.startLatency.addSample(audioStartMs - resumeTimestampMs);
    const endMs = plan.songStartMs - this.startLatency.getLatencyMs();
    const waitForTime = (timeMs: number): Promise<void> =>
      waitForDuration(
        audioStartMs + LEADING_SILENCE_MS + timeMs - Date.now(),
        signal,
      );
    for (const { timeMs, indexInBar } of plan.beats) {
      await waitForTime(Math.min(timeMs, endMs));
      if (signal.aborted) {
        return;
      }
      this.context.updateState({ countInBeat: indexInBar + 1 });
    }
    await waitForTime(endMs);
  }
}
