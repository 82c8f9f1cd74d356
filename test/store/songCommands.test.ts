import type { RequestContext } from '../../services/JobsApi';
import { loadStore } from '../../store/loadStore';
import {
  cancelSong,
  deleteAllSongs,
  deleteSong,
  restartSong,
} from '../../store/songs/songCommands';
import {
  selectSong,
  selectSongs,
  songRenamed,
} from '../../store/songs/songsSlice';
import {
  advancePolls,
  createServicesWithPendingSongs,
  listDocumentPaths,
  SOURCE_PATH,
  startWorkflow,
} from '../support/startWorkflow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns a version of sendRequest that takes a second and cannot be aborted. */
function delayRequest<Argument, Result>(
  sendRequest: (context: RequestContext, argument: Argument) => Promise<Result>,
) {
  return async (context: RequestContext, argument: Argument) => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    return sendRequest(
      { ...context, signal: new AbortController().signal },
      argument,
    );
  };
}

describe.each([
  ['cancelSong', cancelSong, 'cancelled', [SOURCE_PATH]],
  ['deleteSong', deleteSong, undefined, []],
])('%s', (_name, stopSong, expectedStatus, expectedPaths) => {
  it('deletes the running job', async () => {
    const services = await createServicesWithPendingSongs();
    const { store, getSong } = await startWorkflow(services);

    await store.dispatch(stopSong('song-1'));
    await advancePolls(5);

    expect(getSong()?.status).toBe(expectedStatus);
    expect(services.jobsApi.jobs.size).toBe(0);
  });

  it('deletes the job of an upload that completes afterwards', async () => {
    const services = await createServicesWithPendingSongs();
    services.jobsApi.createJob = delayRequest(services.jobsApi.createJob);
    const { store, getSong } = await startWorkflow(services);

    await store.dispatch(stopSong('song-1'));
    await advancePolls(5);

    expect(getSong()?.status).toBe(expectedStatus);
    expect(services.jobsApi.jobs.size).toBe(0);
  });

  it('leaves no files of a download that completes afterwards', async () => {
    const services = await createServicesWithPendingSongs();
    const { jobsApi } = services;
    jobsApi.steps = [{ status: 'done' }];
    jobsApi.faults.deleteJob = 'refuse';
    jobsApi.downloadResult = delayRequest(jobsApi.downloadResult);
    const { store, getSong } = await startWorkflow(services);

    await store.dispatch(stopSong('song-1'));
    await advancePolls(5);

    expect(getSong()?.status).toBe(expectedStatus);
    expect(listDocumentPaths(services)).toEqual(expectedPaths);
  });

  it('lets the next song upload', async () => {
    const services = await createServicesWithPendingSongs(2);
    services.jobsApi.faults.createJob = 'hang';
    const { store, getSong } = await startWorkflow(services);

    await store.dispatch(stopSong('song-1'));
    await advancePolls(0);

    expect(getSong('song-2').status).toBe('uploading');
  });
});

describe('restartSong', () => {
  it('takes a cancelled song to ready', async () => {
    const { store, getSong } = await startWorkflow(
      await createServicesWithPendingSongs(),
    );
    await store.dispatch(cancelSong('song-1'));

    await store.dispatch(restartSong('song-1'));
    await advancePolls(5);

    expect(getSong().status).toBe('ready');
  });
});

describe('deletion of ready songs', () => {
  async function startWithCachedFiles() {
    const services = await createServicesWithPendingSongs(2);
    const { store } = await startWorkflow(services);
    await advancePolls(5);
    for (const directory of [
      'songs/song-1',
      'songs/song-2',
      'exports/song-1',
    ]) {
      await services.cacheFiles.writeText(`${directory}/file`, 'content');
    }
    return { services, store };
  }

  it("deletes one song's files and keeps the other's", async () => {
    const { services, store } = await startWithCachedFiles();

    await store.dispatch(deleteSong('song-1'));

    expect(await services.documentFiles.listDirectory('songs')).toEqual([
      'song-2',
    ]);
    expect([...services.cacheFiles.files.keys()]).toEqual([
      'songs/song-2/file',
    ]);
  });

  it('deletes all songs with their mixes, files and jobs', async () => {
    const { services, store } = await startWithCachedFiles();

    await store.dispatch(deleteAllSongs());

    expect(selectSongs(store.getState())).toEqual([]);
    expect(store.getState().mixes).toEqual({});
    expect(listDocumentPaths(services)).toEqual([]);
    expect(services.cacheFiles.files.size).toBe(0);
    expect(services.jobsApi.jobs.size).toBe(0);
  });
});

describe('startSongWorkflow', () => {
  it('deletes unconfirmed imports but no song directory, even one with no library entry', async () => {
    const services = await createServicesWithPendingSongs(0);
    await services.documentFiles.writeText('imports/copy', 'audio');
    await services.documentFiles.writeText(SOURCE_PATH, 'audio');

    await startWorkflow(services);

    expect(listDocumentPaths(services)).toEqual([SOURCE_PATH]);
  });

  it('stores the state when the app enters the background, where timers stop', async () => {
    const services = await createServicesWithPendingSongs();
    const { store } = await startWorkflow(services);
    store.dispatch(songRenamed({ id: 'song-1', title: 'Paper Moons' }));

    services.foregroundMonitor.setValue(false);

    const storedState = (await loadStore(services)).getState();
    expect(selectSong(storedState, 'song-1')?.title).toBe('Paper Moons');
  });
});
