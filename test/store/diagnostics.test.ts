import {
  advancePolls,
  createServicesWithPendingSongs,
  startWorkflow,
} from '../support/startWorkflow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('diagnostics', () => {
  it('sends nothing by default', async () => {
    const services = await createServicesWithPendingSongs();
    await startWorkflow(services);

    await advancePolls(3);

    expect(services.jobsApi.diagnosticsEvents).toEqual([]);
  });

  it('reports a ready song, with no title, file name or ID, when switched on', async () => {
    const services = await createServicesWithPendingSongs(1, {
      diagnosticsOn: true,
    });
    await startWorkflow(services);

    await advancePolls(3);

    expect(services.jobsApi.diagnosticsEvents).toEqual([
      {
        name: 'song_ready',
        appVersion: '1.0.0',
        platform: 'ios',
        values: { sourceFormat: 'wav', durationMinutes: 1, processingMs: 9000 },
      },
    ]);
  });

  it('does not affect the song when an event cannot be sent', async () => {
    const services = await createServicesWithPendingSongs(1, {
      diagnosticsOn: true,
    });
    services.jobsApi.faults.sendDiagnostics = 'refuse';
    const { getSong } = await startWorkflow(services);

    await advancePolls(3);

    expect(getSong().status).toBe('ready');
  });
});
