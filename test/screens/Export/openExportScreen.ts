import { screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices';
import type { LibrarySeed, SongSeed } from '../../fakes/seedLibrary';
import { renderAppWithOpenSong } from '../../support/renderApp';

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio',
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Opens the Export screen of a 10-second song, whose stems have 320 KB each. */
export async function openExportScreen(
  seed: SongSeed = {},
  settings: LibrarySeed['settings'] = {},
  services = createFakeServices(),
) {
  const song = { durationMs: 10_000, ...seed.song };
  await renderAppWithOpenSong({ ...seed, song }, settings, services);
  await pressControl('button', 'Export');
  await screen.findByText('Current mix');
  return services;
}
