import { screen } from '@testing-library/react-native';
import { getWaveformsPath } from '../../../model/songPaths';
import { createFakeServices } from '../../fakes/createFakeServices';
import {
  getSliderText,
  pressControl,
  renderLoadedPlayer,
} from '../../support/playerScreen';
import { renderApp, renderAppWithOpenSong } from '../../support/renderApp';

async function openSongWithUnreadableBass() {
  const services = createFakeServices();
  services.audioPlayers.unreadableTracks.add('bass');
  services.onlineMonitor.setValue(false);
  await renderAppWithOpenSong({}, {}, services);
  await screen.findByText("This song can't be played");
  return services;
}

describe('transport', () => {
  it.each([
    ['Back 5 seconds', '0:15 of 1:00'],
    ['Forward 5 seconds', '0:25 of 1:00'],
  ])('"%s" moves from 0:20 to %s', async (name, expectedText) => {
    await renderLoadedPlayer({ mix: { positionMs: 20_000 } });

    await pressControl('button', name);

    expect(getSliderText('Position')).toBe(expectedText);
  });

  it('cannot play while a stem is loading', async () => {
    const services = createFakeServices();
    services.audioPlayers.blockLoading('piano');

    await renderAppWithOpenSong({}, {}, services);

    expect(
      await screen.findByRole('button', { name: 'Loading' }),
    ).toBeDisabled();
  });

  it('can play a song whose waveforms file is missing', async () => {
    const { documentFiles } = await renderApp({ songs: [{}] });
    await documentFiles.deletePath(getWaveformsPath('song-1'));

    await pressControl('button', /^Harbour Lights/);

    expect(await screen.findByRole('button', { name: 'Play' })).toBeEnabled();
  });
});

describe('unreadable stem', () => {
  it('is named', async () => {
    await openSongWithUnreadableBass();

    expect(screen.getByText(/on this phone: bass\./)).toBeOnTheScreen();
  });

  it('is loaded by "Try again" once it is readable', async () => {
    const { audioPlayers } = await openSongWithUnreadableBass();
    audioPlayers.unreadableTracks.clear();

    await pressControl('button', 'Try again');

    expect(await screen.findByRole('button', { name: 'Play' })).toBeEnabled();
  });

  it('lets the song be queued for another split', async () => {
    await openSongWithUnreadableBass();

    await pressControl('button', 'Split again');

    await pressControl('button', 'Back');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });
});
