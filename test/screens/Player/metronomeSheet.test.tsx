import { screen } from '@testing-library/react-native';
import {
  closeSheet,
  getSlider,
  getSliderText,
  NO_TEMPO_SONG,
  openTool,
  pressControl,
  renderLoadedPlayer,
  stepSlider,
} from '../../support/playerScreen';

describe('metronome sheet', () => {
  it('shows the tempo at the current speed', async () => {
    await renderLoadedPlayer({ mix: { speed: 0.75 } });

    await openTool('Metronome');

    expect(
      screen.getByText('72 BPM at this speed · song is 96'),
    ).toBeOnTheScreen();
  });

  it('limits the volume to 125%', async () => {
    await renderLoadedPlayer({ mix: { metronomeVolume: 120 } });
    await openTool('Metronome');

    stepSlider('Metronome volume', 2);

    expect(getSliderText('Metronome volume')).toBe('125%');
  });

  it.each(['Double', 'Follow the song', '2 bars'])(
    'keeps the choice "%s" when the song is reopened',
    async name => {
      await renderLoadedPlayer();
      await openTool('Metronome');

      await pressControl('radio', name);

      await closeSheet();
      await pressControl('button', 'Back');
      await pressControl('button', /^Harbour Lights/);
      await screen.findByRole('button', { name: 'Play' });
      await openTool('Metronome');
      expect(screen.getByRole('radio', { name })).toBeChecked();
    },
  );

  it('reports a failed load and leaves the speed slider enabled', async () => {
    const { audioPlayers } = await renderLoadedPlayer();
    audioPlayers.unreadableTracks.add('metronome');
    await openTool('Metronome');

    await pressControl('switch', 'Metronome');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't load/);
    await closeSheet();
    expect(getSlider('Speed')).toBeEnabled();
  });

  it('disables the switch for a song without a tempo', async () => {
    await renderLoadedPlayer(NO_TEMPO_SONG);

    await openTool('Metronome');

    expect(screen.getByRole('switch', { name: 'Metronome' })).toBeDisabled();
    expect(screen.getByText('Tempo not detected')).toBeOnTheScreen();
  });
});
