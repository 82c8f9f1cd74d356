import {
  usePlaybackState,
  usePositionSelector,
} from '../../contexts/playbackHooks';
import type { MixState } from '../../model/mix';
import { selectIsPlaying } from '../../playback/playbackState';
import { expectNear } from '../support/expectNear';
import { renderPlayback } from '../support/renderPlayback';

jest.useFakeTimers();

const SECTION_MS = 1075;

/** Opens a song beside a component that records each value that it renders. */
async function renderHookValues<Value>(
  useValue: () => Value,
  mix: Partial<MixState> = {},
) {
  const renders: { value: Value; timestampMs: number }[] = [];
  function Probe() {
    renders.push({ value: useValue(), timestampMs: Date.now() });
    return null;
  }
  const song = await renderPlayback('android', { mix, children: <Probe /> });
  return { song, renders };
}

const useSectionIndex = () =>
  usePositionSelector(positionMs => Math.floor(positionMs / SECTION_MS));

describe('usePositionSelector', () => {
  it.each([0.5, 1, 1.5])(
    'renders once for each change, within 50 ms of the audio, at speed %d',
    async speed => {
      const { song, renders } = await renderHookValues(useSectionIndex, {
        speed,
      });

      await song.play((2.5 * SECTION_MS) / speed);

      const [{ startedAtMs }] = song.players.getPlayer('drums').starts;
      expect(renders.map(({ value }) => value)).toEqual([0, 1, 2]);
      for (const { value, timestampMs } of renders.slice(1)) {
        expectNear(timestampMs - startedAtMs, (value * SECTION_MS) / speed, 50);
      }
    },
  );

  it('never shows the section before the target of a seek', async () => {
    const { song, renders } = await renderHookValues(useSectionIndex);
    await song.play();

    await song.runAction(() => song.transport.seek(5 * SECTION_MS), 1000);

    expect(renders.map(({ value }) => value)).toEqual([0, 5]);
  });

  it('never shows a section outside the loop', async () => {
    const { song, renders } = await renderHookValues(useSectionIndex, {
      loopOn: true,
      loopStartMs: SECTION_MS,
      loopEndMs: 3 * SECTION_MS,
    });

    await song.play(5.5 * SECTION_MS);

    expect(renders.map(({ value }) => value)).toEqual([0, 1, 2, 1, 2, 1]);
  });
});

describe('usePlaybackState', () => {
  it('stays playing through seeks and loop jumps', async () => {
    const useIsPlaying = () => usePlaybackState(selectIsPlaying);
    const { song, renders } = await renderHookValues(useIsPlaying, {
      loopOn: true,
      loopEndMs: 1000,
    });

    await song.play(1500);
    await song.runAction(() => song.transport.seek(200));

    expect(renders.map(({ value }) => value)).toEqual([false, true]);
  });
});

describe('usePlayheadMs', () => {
  it('starts at the saved position', async () => {
    const song = await renderPlayback('ios', { mix: { positionMs: 4250 } });

    expect(song.playheadMs.get()).toBe(4250);
  });

  it('advances with the audio', async () => {
    const song = await renderPlayback('ios');

    await song.play(1100);

    expectNear(song.playheadMs.get(), song.getAudioPositionMs(), 30);
  });
});
