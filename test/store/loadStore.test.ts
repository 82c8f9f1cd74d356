import { loadStore } from '../../store/loadStore';
import { flushState } from '../../store/persistence';
import { selectSongs } from '../../store/songs/songsSlice';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedLibrary } from '../fakes/seedLibrary';

describe('loadStore', () => {
  afterEach(() => jest.useRealTimers());

  it('assigns a device ID on first start', async () => {
    const services = { ...createFakeServices(), createUuid: () => 'device-1' };

    const store = await loadStore(services);

    expect(store.getState().settings.deviceId).toBe('device-1');
  });

  it('keeps the device ID on later starts', async () => {
    const services = createFakeServices();
    const firstStore = await loadStore(services);
    await firstStore.dispatch(flushState());

    const secondStore = await loadStore(services);

    expect(secondStore.getState().settings.deviceId).toBe(
      firstStore.getState().settings.deviceId,
    );
  });

  it('waits for storage that takes a minute to answer', async () => {
    const services = createFakeServices();
    await seedLibrary(services, { songs: [{ hasFiles: false }] });
    const { getItem } = services.stateStorage;
    jest.useFakeTimers();
    services.stateStorage.getItem = key =>
      new Promise(resolve => setTimeout(() => resolve(getItem(key)), 60_000));

    const storePromise = loadStore(services);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(selectSongs((await storePromise).getState())).toHaveLength(1);
  });
});
