import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {
  type LibrarySeed,
  seedLibrary,
  type SongSeed,
} from '../fakes/seedLibrary';

/** Starts the app on fake services that hold the seeded library. */
export async function renderApp(
  seed: LibrarySeed = {},
  services: FakeServices = createFakeServices(),
) {
  await seedLibrary(services, { sampleRate: 8000, ...seed });
  services.device.isSplashScreenVisible = true;
  render(<App services={services} />);
  await waitFor(() =>
    expect(services.device.isSplashScreenVisible).toBe(false),
  );
  return services;
}

/** Starts the app with one ready song, whose ID is song-1, and opens it in the Player. */
export async function renderAppWithOpenSong(
  songSeed: SongSeed = {},
  settings: LibrarySeed['settings'] = {},
  services: FakeServices = createFakeServices(),
) {
  await renderApp({ songs: [songSeed], settings }, services);
  await userEvent.press(
    await screen.findByText(songSeed.song?.title ?? 'Harbour Lights'),
  );
  return services;
}
