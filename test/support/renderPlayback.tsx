import { act, render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { type Playback, usePlayback } from '../../contexts/PlaybackContext';
import { useOpenSong } from '../../contexts/playbackHooks';
import { PlaybackProvider } from '../../contexts/PlaybackProvider';
import { ServicesContext } from '../../contexts/ServicesContext';
import type { MixState } from '../../model/mix';
import { STEM_KINDS } from '../../model/stem';
import { loadStore } from '../../store/loadStore';
import { mixChanged, selectMix } from '../../store/mixesSlice';
import {
  createFakeAudioPlayers,
  type FakePlatform,
} from '../fakes/audioPlayers';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { seedLibrary, type SongSeed } from '../fakes/seedLibrary';

export const PLATFORMS: FakePlatform[] = ['ios', 'android'];

const SONG_ID = 'song-1';
/** Long enough for any synchronization to finish. */
const SETTLE_MS = 500;
/** React renders at the end of each act(), so time advances in steps. */
const TIME_STEP_MS = 2;

/** Advances Jest's fake timers. */
export async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(async () => jest.advanceTimersByTime(TIME_STEP_MS));
  }
}

/** Returns services whose players have a phone's latencies and play a one-minute song. */
export function createPhoneLikeServices(platform: FakePlatform): FakeServices {
  const audioPlayers = createFakeAudioPlayers(platform);
  Object.assign(audioPlayers.device, {
    durationMs: 60_000,
    propDelayMs: 16,
    eventDelayMs: 4,
    seekDurationMs: 10,
    startLatencyMs: 50,
  });
  return {
    ...createFakeServices(),
    audioPlayers,
    AudioPlayer: audioPlayers.Player,
  };
}

/** The native players react, and emit their events, before JavaScript learns of the change. */
export async function setForeground(
  services: FakeServices,
  isForeground: boolean,
) {
  services.audioPlayers.setForeground(isForeground);
  await advanceTime(6);
  await act(async () => services.foregroundMonitor.setValue(isForeground));
  await advanceTime(SETTLE_MS);
}

interface PlaybackOptions extends SongSeed {
  /** Runs after the song has been stored and before it is opened. */
  prepareServices?: (services: FakeServices) => unknown;
  children?: ReactNode;
}

/** Opens a song in the playback engine, without screens. Requires Jest's fake timers. */
export async function renderPlayback(
  platform: FakePlatform,
  { prepareServices, children, ...seed }: PlaybackOptions = {},
) {
  const services = createPhoneLikeServices(platform);
  await seedLibrary(services, {
    songs: [seed],
    settings: { diagnosticsOn: true },
    sampleRate: 8000,
  });
  await prepareServices?.(services);
  const store = await loadStore(services);
  let playback!: Playback;
  function SongScreen() {
    useOpenSong(SONG_ID);
    playback = usePlayback();
    return children;
  }
  const { unmount } = render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <PlaybackProvider>
          <SongScreen />
        </PlaybackProvider>
      </Provider>
    </ServicesContext>,
  );
  await advanceTime(SETTLE_MS);

  const { transport, state } = playback.engine;
  const players = services.audioPlayers;
  const getStemPositionsMs = () =>
    STEM_KINDS.map(kind => players.getPlayer(kind).positionMs);

  /** Runs action and then advances the time by durationMs. */
  async function runAction(action: () => unknown, durationMs = SETTLE_MS) {
    await act(async () => action());
    await advanceTime(durationMs);
  }

  return {
    services,
    store,
    players,
    transport,
    playheadMs: playback.playheadMs,
    runAction,
    getStemPositionsMs,
    getState: state.getValue,
    getMix: () => selectMix(store.getState(), SONG_ID),
    getAudioPositionMs: () => players.getPlayer('drums').positionMs,
    getDriftMs: () =>
      Math.max(...getStemPositionsMs()) - Math.min(...getStemPositionsMs()),
    play: (durationMs?: number) => runAction(transport.play, durationMs),
    changeMix: (changes: Partial<MixState>, durationMs?: number) =>
      runAction(
        () => store.dispatch(mixChanged({ songId: SONG_ID, changes })),
        durationMs,
      ),
    closeSong: () => runAction(unmount),
  };
}

export type OpenSong = Awaited<ReturnType<typeof renderPlayback>>;
