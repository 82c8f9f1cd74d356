import { ResponseError } from '../../../services/JobsApi';
import { settingsChanged } from '../../../store/settingsSlice';
import { restartSong } from '../../../store/songs/songCommands';
import { TRANSFER_RETRY_DELAY_MS } from '../../../store/workflow/runSongPhase';
import { selectIsServerUnreachable } from '../../../store/workflow/stalledSongsSlice';
import {
  advancePolls,
  createServicesWithPendingSongs,
  SOURCE_PATH,
  startWorkflow,
} from '../../support/startWorkflow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('upload', () => {
  it('uploads one song at a time', async () => {
    const services = await createServicesWithPendingSongs(2);
    services.jobsApi.faults.createJob = 'hang';

    const { getSong } = await startWorkflow(services);

    expect(getSong('song-1')).toMatchObject({
      status: 'uploading',
      progress: 35,
    });
    expect(getSong('song-2').status).toBe('pending');
  });

  it('starts the next upload while the previous song is processing', async () => {
    const services = await createServicesWithPendingSongs(2);

    const { getSong } = await startWorkflow(services);

    expect(getSong('song-1').status).toBe('processing');
    expect(getSong('song-2').status).toBe('processing');
  });

  it('keeps a song pending until the device is online', async () => {
    const services = await createServicesWithPendingSongs();
    services.onlineMonitor.setValue(false);
    const { getSong } = await startWorkflow(services);
    expect(getSong().status).toBe('pending');

    services.onlineMonitor.setValue(true);
    await advancePolls(0);

    expect(getSong().status).toBe('processing');
  });

  it('keeps a song pending until a server address is set', async () => {
    const services = await createServicesWithPendingSongs();
    services.buildInfo.defaultServerUrl = null;
    const { store, getSong } = await startWorkflow(services);
    expect(getSong().status).toBe('pending');

    store.dispatch(settingsChanged({ serverUrl: 'https://stems.example.org' }));
    await advancePolls(0);

    expect(getSong().status).toBe('processing');
  });

  it('leaves the song uploading while the server is unreachable', async () => {
    const services = await createServicesWithPendingSongs();
    services.jobsApi.faults.createJob = 'refuse';
    const { store, getSong } = await startWorkflow(services);

    await jest.advanceTimersByTimeAsync(5 * TRANSFER_RETRY_DELAY_MS);

    expect(getSong().status).toBe('uploading');
    expect(selectIsServerUnreachable(store.getState())).toBe(true);
  });

  it('creates one job when an upload whose response was lost is repeated after a kill', async () => {
    const services = await createServicesWithPendingSongs();
    const { createJob } = services.jobsApi;
    jest
      .spyOn(services.jobsApi, 'createJob')
      .mockImplementationOnce((...args) =>
        createJob(...args).then(() => new Promise(() => {})),
      );
    await (await startWorkflow(services)).killApp();

    const { getSong } = await startWorkflow(services);

    expect([...services.jobsApi.jobs.keys()]).toEqual([getSong().jobId]);
  });

  it.each([
    [429, 'too_many_jobs', 'too_many_jobs'],
    [503, 'queue_full', 'queue_full'],
    [413, null, 'file_too_large'],
    [502, null, 'upload_failed'],
  ] as const)(
    'fails on status %d with code %s as %s',
    async (statusCode, code, errorCode) => {
      const services = await createServicesWithPendingSongs();
      services.jobsApi.faults.createJob = new ResponseError(statusCode, code);

      const { getSong } = await startWorkflow(services);

      expect(getSong()).toMatchObject({ status: 'failed', errorCode });
    },
  );

  it('blocks the split when storage is low', async () => {
    const services = await createServicesWithPendingSongs();
    services.device.freeBytes = 100e6;

    const { getSong } = await startWorkflow(services);

    expect(getSong().errorCode).toBe('storage_full');
    expect(services.jobsApi.jobs.size).toBe(0);
  });

  it('fails when the source file is missing', async () => {
    const services = await createServicesWithPendingSongs();
    await services.documentFiles.deletePath(SOURCE_PATH);

    const { getSong } = await startWorkflow(services);

    expect(getSong().errorCode).toBe('source_missing');
  });

  it('creates a new job on Retry, even if the failed one could not be deleted', async () => {
    const services = await createServicesWithPendingSongs();
    services.jobsApi.steps = [{}, { status: 'failed', error: 'worker_lost' }];
    services.jobsApi.faults.deleteJob = 'refuse';
    const { store, getSong } = await startWorkflow(services);
    await advancePolls(1);

    await store.dispatch(restartSong('song-1'));
    await advancePolls(0);

    expect(getSong()).toMatchObject({ status: 'processing', errorCode: null });
    expect(services.jobsApi.jobs.size).toBe(2);
  });
});
