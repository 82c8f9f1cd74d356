import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import * as library from '../../../model/library';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createEntrySeed } from '../../support/libraryFixtures';
import { pressButton } from '../../support/libraryScreen';
import { renderApp } from '../../support/renderApp';

const SONGS = [
  createEntrySeed({ title: 'Café Azul', createdAt: '2020-01-01T12:00' }),
  createEntrySeed({ title: 'Wildfire', createdAt: '2020-01-02T12:00' }),
];

function listTitles() {
  return screen
    .queryAllByText(/^(Café Azul|Wildfire)$/)
    .map(text => text.props.children);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Library', () => {
  it('acceptance check 1: shows the empty state and the Import button on a fresh install', async () => {
    await renderApp();

    expect(screen.getByText('Import a song to start')).toBeOnTheScreen();
    expect(screen.getByLabelText('Import')).toBeOnTheScreen();
  });

  it('lists the newest song first, with its status, duration and date', async () => {
    await renderApp({ songs: SONGS });

    expect(listTitles()).toEqual(['Wildfire', 'Café Azul']);
    expect(
      screen.getByLabelText(/^Wildfire, Ready, 1:00 · 2 Jan 2020/),
    ).toBeOnTheScreen();
  });

  it('sorts by title', async () => {
    await renderApp({ songs: SONGS });

    await pressButton('Sort by: Recent');
    await userEvent.press(screen.getByRole('radio', { name: 'Title' }));

    expect(listTitles()).toEqual(['Café Azul', 'Wildfire']);
  });

  it('filters by the search text', async () => {
    await renderApp({ songs: SONGS });

    fireEvent.changeText(screen.getByLabelText('Search songs'), 'cafe');

    expect(listTitles()).toEqual(['Café Azul']);
  });

  it('says when no song matches', async () => {
    await renderApp({ songs: SONGS });

    fireEvent.changeText(screen.getByLabelText('Search songs'), 'zydeco');

    expect(screen.getByText('No songs found')).toBeOnTheScreen();
  });

  it('renames a song', async () => {
    await renderApp({ songs: SONGS });
    await pressButton('Options for Wildfire');
    await pressButton('Rename');

    fireEvent.changeText(screen.getByLabelText('Title'), 'Campfire');
    await pressButton('Save');

    expect(screen.getByText('Campfire')).toBeOnTheScreen();
  });

  it('keeps a typed title when the user declines to discard it', async () => {
    await renderApp({ songs: SONGS });
    await pressButton('Options for Wildfire');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Campfire');

    await pressButton('Dismiss');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Campfire');
  });

  it('deletes a song from its menu after confirmation', async () => {
    await renderApp({ songs: SONGS });
    await pressButton('Options for Wildfire');

    await pressButton('Delete');
    await pressButton('Delete song');

    expect(listTitles()).toEqual(['Café Azul']);
  });

  it('keeps a song when its deletion is not confirmed', async () => {
    await renderApp({ songs: SONGS });
    await pressButton('Options for Wildfire');

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(listTitles()).toEqual(['Wildfire', 'Café Azul']);
  });

  it('explains why a song failed', async () => {
    await renderApp({
      songs: [createEntrySeed({ status: 'failed', errorCode: 'queue_full' })],
    });

    await userEvent.press(screen.getByText('Harbour Lights'));

    expect(screen.getByText('The server is busy')).toBeOnTheScreen();
  });

  it.each([
    ['failed', 'Retry'],
    ['cancelled', 'Restart'],
  ] as const)('uploads a %s song again on %s', async (status, buttonName) => {
    const { jobsApi } = await renderApp({
      songs: [{ song: { status, durationMs: 1000 } }],
    });
    jobsApi.faults.createJob = 'hang';
    await userEvent.press(screen.getByText('Harbour Lights'));

    await pressButton(buttonName);

    expect(await screen.findByText('Uploading')).toBeOnTheScreen();
  });

  it('renders one row for a progress update in a library of 500 songs', async () => {
    const services = createFakeServices();
    services.jobsApi.steps = [{ progress: 10 }, { progress: 20 }];
    const pendingSong = {
      song: { status: 'pending', durationMs: 1000 },
    } as const;
    await renderApp(
      { songs: [pendingSong, ...Array(499).fill(SONGS[0])] },
      services,
    );
    await screen.findByText('Processing 9%');
    // A row formats its details once per render.
    const rowRenders = jest.spyOn(library, 'formatSongDetails').mock;

    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(screen.getByText('Processing 18%')).toBeOnTheScreen();
    expect(rowRenders.calls.map(([song]) => song.id)).toEqual(['song-1']);
  });
});
