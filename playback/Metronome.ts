import { writeSongClickTrack } from '../store/clickTrack';
import { ClickPlayer } from './ClickPlayer';
import type { PlayerGroup } from './PlayerGroup';
import type { SessionContext } from './SessionContext';

const CHANNEL_COUNT = 1;

/** Keeps a song-length click track in the PlayerGroup while the mix has the metronome on. */
export class Metronome {
  private readonly clickPlayer: ClickPlayer;
  private trackLifetime = new AbortController();
  /** The settings of the current click track; null while the metronome is off. */
  private key: string | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly group: PlayerGroup,
    private readonly onLoad: () => void,
  ) {
    this.clickPlayer = new ClickPlayer(context, 'metronome', () =>
      this.reportFailure(),
    );
  }

  applyMix(): void {
    const mix = this.context.getMix();
    const key =
      mix.metronomeOn && this.context.song.bpm !== null
        ? `${mix.metronomeSubdivision} ${mix.metronomeTiming}`
        : null;
    if (key === this.key) {
      return;
    }
    this.key = key;
    this.trackLifetime.abort();
    this.group.removePlayer('metronome');
    this.context.updateState({ metronomeStatus: key ? 'loading' : 'off' });
    if (key !== null) {
      this.loadClickTrack(key);
    }
  }

  private async loadClickTrack(key: string): Promise<void> {
    const { song, store } = this.context;
    this.trackLifetime = new AbortController();
    const { signal } = this.trackLifetime;
    const writeFile = (path: string): Promise<void> =>
      store.dispatch(writeSongClickTrack(song.id, path, CHANNEL_COUNT));
    const player = await this.clickPlayer.loadPlayer(
      { key, writeFile },
      signal,
    );
    if (signal.aborted) {
      return;
    }
    if (player === null) {
      this.reportFailure();
      return;
    }
    this.group.addPlayer(player);
    this.context.updateState({ metronomeStatus: 'on' });
    this.onLoad();
  }

  private reportFailure(): void {
    this.context.changeMix({ metronomeOn: false });
    this.context.updateState({ metronomeStatus: 'failed' });
  }
}
