import { calculateMetronomeGain } from '../model/metronome';
import { calculateStemGain } from '../model/mix';
import type { SessionContext } from './SessionContext';
import type { TrackName, TrackPlayer } from './TrackPlayer';
import { waitForDuration } from './waiting';

/** Longer than the 100 ms for which iOS plays at rate 1 after leaving another rate. */
const SETTLE_DURATION_MS = 150;

export interface PlayerReading {
  positionMs: number;
  isPlaying: boolean;
}

/** The players that share the song's position: the stems and the metronome. */
export class PlayerGroup {
  private readonly players = new Map<TrackName, TrackPlayer>();
  private isSilenced = false;
  private needsSettling = false;
  private lastCue = Promise.resolve();

  constructor(private readonly context: SessionContext) {}

  /** Replaces the player of the same track. The caller must cue the group afterwards. */
  addPlayer(player: TrackPlayer): void {
    this.players.set(player.track, player);
    this.applyVolumes();
  }

  removePlayer(track: TrackName): void {
    this.players.delete(track);
  }

  /** Muting is volume 0, because Android clears `muted` on every volume change. */
  applyVolumes(): void {
    const mix = this.context.getMix();
    this.players.forEach((player, track) => {
      const gain =
        track === 'metronome' || track === 'countIn'
          ? calculateMetronomeGain(mix)
          : calculateStemGain(mix, track);
      player.setControls({ volume: this.isSilenced ? 0 : gain });
    });
  }

  /** Makes the next cue wait for players that start and stop without a request. */
  requireSettling(): void {
    this.needsSettling = true;
  }

  isPlaying(): boolean {
    return [...this.players.values()].some(player => player.isPlaying());
  }

  pause(): void {
    this.players.forEach(player => player.setControls({ paused: true }));
  }

  /** Starts all players in one render. */
  resume(): void {
    this.players.forEach(player => player.resume());
  }

  /**
   * Brings the paused players to positionMs and rate. Android merges overlapping seeks, so cues
   * run one at a time, and one whose signal has aborted does not seek.
   */
  cue(positionMs: number, rate: number, signal: AbortSignal): Promise<void> {
    this.lastCue = this.lastCue.then(async () => {
      // Before onLoad, iOS seeks with a tolerance of 100 ms.
      await this.waitForAll(player => player.waitUntilLoaded());
      if (!signal.aborted) {
        await this.applyRate(rate);
      }
      // A seek command can overtake the `paused` prop, and the player would then play on.
      await this.waitForAll(player => player.waitUntilStopped());
      if (!signal.aborted) {
        await this.waitForAll(player => player.seek(positionMs));
      }
    });
    return this.lastCue;
  }

  /** Queries all players at once. Resolves with null unless each one answers. */
  async readPlayers(): Promise<PlayerReading[] | null> {
    const readings = await this.waitForAll(async player => {
      const positionMs = await player.readPositionMs();
      return positionMs === null
        ? null
        : { positionMs, isPlaying: player.isPlaying() };
    });
    return readings.every(reading => reading !== null) ? readings : null;
  }

  private async applyRate(rate: number): Promise<void> {
    this.players.forEach(player => {
      const previousRate = player.controls.getValue().rate;
      this.needsSettling ||= previousRate !== rate && previousRate !== 1;
      player.setControls({ rate });
    });
    if (this.needsSettling) {
      this.needsSettling = false;
      this.setSilenced(true);
      await waitForDuration(SETTLE_DURATION_MS, this.context.signal);
      await this.waitForAll(player => player.waitUntilStopped());
      this.setSilenced(false);
    }
  }

  private setSilenced(isSilenced: boolean): void {
    this.isSilenced = isSilenced;
    this.applyVolumes();
  }

  private waitForAll<Result>(
    runAction: (player: TrackPlayer) => Promise<Result>,
  ): Promise<Result[]> {
    return Promise.all([...this.players.values()].map(runAction));
  }
}
