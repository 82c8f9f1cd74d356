import type { MixState } from '../model/mix';
import { advanceTrainer } from '../model/speedTrainer';
import type { StemKind } from '../model/stem';
import { reportDiagnostics } from '../store/diagnostics';
import { createStoppedClock } from './clock';
import { isLoopActive, LoopScheduler } from './LoopScheduler';
import { Metronome } from './Metronome';
import { PlayerGroup } from './PlayerGroup';
import { PositionTracker } from './PositionTracker';
import type { SessionContext } from './SessionContext';
import { SongTransport } from './SongTransport';
import { StemPlayers } from './StemPlayers';

/** An onEnd event further than this from the end belongs to playback that has been left. */
const END_TOLERANCE_MS = 400;

/** One open song. Connects its players to the mix, the app's state and the loop. */
export class SongSession {
  readonly transport: SongTransport;
  private readonly group: PlayerGroup;
  private readonly tracker: PositionTracker;
  private readonly loop: LoopScheduler;
  private readonly metronome: Metronome;
  private appliedMix: MixState;

  constructor(private readonly context: SessionContext) {
    const group = new PlayerGroup(context);
    this.group = group;
    this.tracker = new PositionTracker(context, group);
    this.loop = new LoopScheduler(context, group, () => this.repeatLoop());
    this.transport = new SongTransport(context, group, this.tracker, this.loop);
    this.metronome = new Metronome(context, group, () =>
      this.transport.synchronizePlayers(),
    );
    this.appliedMix = context.getMix();
  }

  async open(): Promise<void> {
    const { store, services, signal } = this.context;
    const subscriptions = [
      store.subscribe(() => this.applyMix()),
      services.foregroundMonitor.subscribe(() => this.handleAppStateChange()),
    ];
    signal.addEventListener('abort', () =>
      subscriptions.forEach(unsubscribe => unsubscribe()),
    );
    this.context.updateState({
      clock: createStoppedClock(this.appliedMix.positionMs),
    });
    this.metronome.applyMix();
    const stems = new StemPlayers(this.context, this.group, {
      onEnd: () => this.handleEnd(),
      onRemount: () => this.transport.synchronizePlayers(),
      onInterruption: () => this.transport.pause(),
      onFailure: failedStems => this.handleFailure(failedStems),
    });
    if ((await stems.loadStems()) && !signal.aborted) {
      this.transport.enable();
    }
  }

  close(): void {
    this.transport.disable();
    this.context.close();
    const drift = this.tracker.driftMeter.getSummary();
    if (drift !== null) {
      this.context.store.dispatch(reportDiagnostics('playback_drift', drift));
    }
  }

  private applyMix(): void {
    const previousMix = this.appliedMix;
    const mix = this.context.getMix();
    if (mix === previousMix) {
      return;
    }
    this.appliedMix = mix;
    this.group.applyVolumes();
    this.metronome.applyMix();
    this.loop.scheduleJump();
    if (mix.speed !== previousMix.speed) {
      this.transport.synchronizePlayers();
    }
    if (mix.speedTrainerOn && !previousMix.speedTrainerOn) {
      this.startTrainer(mix);
    }
  }

  private startTrainer(mix: MixState): void {
    this.context.updateState({ trainerRepetition: 1 });
    this.context.changeMix({ speed: mix.speedTrainer.startSpeed });
    this.transport.seek(mix.loopStartMs);
  }

  private repeatLoop(): void {
    const mix = this.context.getMix();
    if (mix.speedTrainerOn) {
      const { trainerRepetition, metronomeStatus } = this.context.getState();
      const { speed, repetition } = advanceTrainer(
        mix.speedTrainer,
        { speed: mix.speed, repetition: trainerRepetition },
        metronomeStatus === 'loading',
      );
      this.context.updateState({ trainerRepetition: repetition });
      this.context.changeMix({ speed });
    }
    this.transport.jumpToLoopStart();
  }

  /** Each stem emits onEnd, and any of the events can be late. */
  private handleEnd(): void {
    const remainingMs =
      this.context.song.durationMs - this.transport.getPositionMs();
    const isRunning = this.context.getState().clock.rate > 0;
    if (!isRunning || remainingMs > END_TOLERANCE_MS) {
      return;
    }
    if (isLoopActive(this.context.getMix())) {
      this.repeatLoop();
    } else {
      this.transport.pause(0);
    }
  }

  /** Android applies no props in the background, and on return first resumes by itself. */
  private handleAppStateChange(): void {
    this.group.requireSettling();
    this.transport.synchronizePlayers();
    this.transport.savePosition();
  }

  private handleFailure(failedStems: StemKind[]): void {
    this.transport.disable();
    this.context.updateState({ status: 'failed', failedStems });
  }
}
