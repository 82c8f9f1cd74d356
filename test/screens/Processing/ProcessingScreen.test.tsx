import { act, screen } from '@testing-library/react-native';
import { PROCESSING_TIMEOUT_MS } from '../../../model/songTransitions';
import type { JobProgress } from '../../../services/JobsApi';
import { createFakeServices } from '../../fakes/createFakeServices';
import { pressButton } from '../../support/libraryScreen';
import { renderApp } from '../../support/renderApp';

const OFFLINE_TEXT = 'Connect to the internet to split songs';

async function openProcessingSong(
  step: Partial<JobProgress> = { progress: 10 },
) {
  const services = createFakeServices();
  services.jobsApi.steps = [step];
  await renderApp(
    { songs: [{ song: { status: 'pending', durationMs: 1000 } }] },
    services,
  );
  await pressButton(/^Harbour Lights, Processing/);
  return services;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Processing', () => {
  it('acceptance check 11: shows the offline banner without failing, and resumes polling on reconnection', async () => {
    const { jobsApi, onlineMonitor } = await openProcessingSong();

    await act(async () => onlineMonitor.setValue(false));
    jobsApi.steps = [{ progress: 50 }];
    await act(() => jest.advanceTimersByTimeAsync(PROCESSING_TIMEOUT_MS / 10));
    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('9%')).toBeOnTheScreen();

    await act(async () => onlineMonitor.setValue(true));
    expect(await screen.findByText('45%')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
  });

  it('shows the queue position', async () => {
    await openProcessingSong({ status: 'queued', queuePosition: 3 });

    expect(screen.getByText('Number 3 in the queue')).toBeOnTheScreen();
  });

  it('shows live progress and the remaining time between polls', async () => {
    const { jobsApi } = await openProcessingSong();
    jest.setSystemTime(Date.now() + 72_000);

    act(() => jobsApi.publishProgress({ progress: 50 }));

    expect(screen.getByText('45%')).toBeOnTheScreen();
    expect(screen.getByText('About 2 min left')).toBeOnTheScreen();
  });

  it('closes the live connection when the screen is left', async () => {
    const { jobsApi } = await openProcessingSong();
    await pressButton('Back');

    act(() => jobsApi.publishProgress({ progress: 50 }));

    expect(screen.getByText('Processing 9%')).toBeOnTheScreen();
  });

  it('opens the Player when the song is ready', async () => {
    const { jobsApi } = await openProcessingSong();

    jobsApi.steps = [{ status: 'done' }];

    expect(await screen.findByText('Vocals')).toBeOnTheScreen();
  });

  it('cancels after confirmation and returns to the Library', async () => {
    await openProcessingSong();

    await pressButton('Cancel');
    await pressButton('Stop splitting');

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it('explains a failure and uploads again on Retry', async () => {
    const { jobsApi } = await openProcessingSong();
    jobsApi.steps = [{ status: 'failed', error: 'worker_lost' }];
    jobsApi.faults.createJob = 'hang';
    expect(
      await screen.findByText('Splitting was interrupted'),
    ).toBeOnTheScreen();

    await pressButton('Retry');

    expect(await screen.findByText('Uploading your song')).toBeOnTheScreen();
  });
});
