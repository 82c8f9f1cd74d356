import { loadStore } from '../../store/loadStore';
import { selectSong } from '../../store/songs/songsSlice';
import { POLL_INTERVAL_MS } from '../../store/workflow/pollJob';
import { startSongWorkflow } from '../../store/workflow/startSongWorkflow';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { type LibrarySeed, seedLibrary } from '../fakes/seedLibrary';
import { createEntrySeed } from './libraryFixtures';

export const SOURCE_PATH = 'songs/song-1/source.wav';

/** Returns services that hold songCount pending songs, with the IDs song-1, song-2, ... */
export async function createServicesWithPendingSongs(
  songCount = 1,
  settings: LibrarySeed['settings'] = {},
) {
  const services = createFakeServices();
  const songs = Array(songCount).fill(createEntrySeed({ status: 'pending' }));
  await seedLibrary(services, { songs, settings });
  for (let number = 1; number <= songCount; number++) {
    await services.documentFiles.writeText(
      `songs/song-${number}/source.wav`,
      'audio',
    );
  }
  return services;
}

/** Starts the store and the workflow, as the app does. Requires fake timers. */
export async function startWorkflow(services: FakeServices) {
  const stateStorage = { ...services.stateStorage };
  const store = await loadStore({ ...services, stateStorage });
  const stopWorkflow = store.dispatch(startSongWorkflow(store.subscribe));
  await jest.advanceTimersByTimeAsync(0);
  return {
    store,
    getSong: (songId = 'song-1') => selectSong(store.getState(), songId)!,
    /** Kills the app a second from now, with no opportunity to store more. */
    async killApp() {
      await jest.advanceTimersByTimeAsync(1000);
      stateStorage.setItem = jest.fn(() => new Promise(() => {}));
      stopWorkflow();
    },
  };
}

export function advancePolls(pollCount: number) {
  return jest.advanceTimersByTimeAsync(pollCount * POLL_INTERVAL_MS);
}

export function listDocumentPaths(services: FakeServices) {
  return [...services.documentFiles.files.keys()].sort();
}
