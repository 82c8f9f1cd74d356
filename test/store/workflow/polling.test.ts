import { PROCESSING_TIMEOUT_MS } from '../../../model/songTransitions';
import { ResponseError } from '../../../services/JobsApi';
import { restartSong } from '../../../store/songs/songCommands';
import { selectIsServerUnreachable } from '../../../store/workflow/stalledSongsSlice';
import { watchLiveProgress } from '../../../store/workflow/watchLiveProgress';
import {
  advancePolls,
  createServicesWithPendingSongs,
  startWorkflow,
} from '../../support/startWorkflow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startProcessing() {
  const services = await createServicesWithPendingSongs();
  services.jobsApi.steps = [{ progress: 10 }];
  return {
    services,
    jobsApi: services.jobsApi,
    ...(await startWorkflow(services)),
  };
}

describe('polling', () => {
  it('polls every 3 seconds', async () => {
    const { jobsApi, getSong } = await startProcessing();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(jobsApi.jobs.get(getSong().jobId!)?.pollCount).toBe(11);
  });

  it("fails with the job's error code", async () => {
    const { jobsApi, getSong } = await startProcessing();

    jobsApi.steps = [{ status: 'failed', error: 'model_unavailable' }];
    await advancePolls(1);

    expect(getSong()).toMatchObject({
      status: 'failed',
      errorCode: 'model_unavailable',
    });
  });

  it('fails with timeout after 20 minutes, and deletes the job', async () => {
    const { jobsApi, getSong } = await startProcessing();
    await jest.advanceTimersByTimeAsync(PROCESSING_TIMEOUT_MS);
    expect(getSong().status).toBe('processing');

    await advancePolls(1);

    expect(getSong()).toMatchObject({ status: 'failed', errorCode: 'timeout' });
    expect(jobsApi.jobs.size).toBe(0);
  });

  it('keeps a job that finished while the device was offline for longer than the timeout', async () => {
    const { services, jobsApi, getSong } = await startProcessing();
    services.onlineMonitor.setValue(false);
    await jest.advanceTimersByTimeAsync(2 * PROCESSING_TIMEOUT_MS);
    jobsApi.steps = [{ status: 'done' }];

    services.onlineMonitor.setValue(true);
    await advancePolls(0);

    expect(getSong().status).toBe('ready');
  });

  it.each([
    ['a refused connection', 'refuse' as const],
    ['status 503', new ResponseError(503, 'service_unavailable')],
    ["a proxy's status 404", new ResponseError(404, null)],
  ])(
    'reports the server as unreachable, and keeps the song, on %s',
    async (_name, fault) => {
      const { store, jobsApi, getSong } = await startProcessing();

      jobsApi.faults.getJob = fault;
      await jest.advanceTimersByTimeAsync(2 * PROCESSING_TIMEOUT_MS);

      expect(getSong().status).toBe('processing');
      expect(selectIsServerUnreachable(store.getState())).toBe(true);
    },
  );

  it('reports the server as reachable after the next successful poll', async () => {
    const { store, jobsApi } = await startProcessing();
    jobsApi.faults.getJob = 'refuse';
    await advancePolls(1);

    jobsApi.faults = {};
    await advancePolls(1);

    expect(selectIsServerUnreachable(store.getState())).toBe(false);
  });

  it('continues with the same job after a kill', async () => {
    const { services, jobsApi, killApp } = await startProcessing();
    await killApp();
    jobsApi.faults.createJob = 'refuse';
    jobsApi.steps = [{ status: 'done' }];

    const { getSong } = await startWorkflow(services);

    expect(getSong().status).toBe('ready');
  });

  it('splits the kept source again after the job has expired', async () => {
    const { store, jobsApi, getSong } = await startProcessing();
    jobsApi.jobs.clear();
    await advancePolls(1);
    expect(getSong().errorCode).toBe('job_not_found');
    jobsApi.steps = [{ status: 'done' }];

    await store.dispatch(restartSong('song-1'));
    await advancePolls(0);

    expect(getSong().status).toBe('ready');
  });

  it('starts the download without waiting for a poll when the WebSocket reports done', async () => {
    const { store, jobsApi, getSong } = await startProcessing();
    store.dispatch(watchLiveProgress('song-1'));
    jobsApi.steps = [{ status: 'done' }];

    jobsApi.publishProgress({ status: 'done' });
    await advancePolls(0);

    expect(getSong().status).toBe('ready');
  });
});
