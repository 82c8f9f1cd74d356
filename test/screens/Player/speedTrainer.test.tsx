import { screen, waitFor } from '@testing-library/react-native';
import {
  closeSheet,
  getChip,
  getSliderText,
  openTool,
  pressControl,
  renderLoadedPlayer,
  stepSlider,
} from '../../support/playerScreen';

const TRAINING_MIX = {
  loopOn: true,
  loopStartMs: 0,
  loopEndMs: 500,
  speed: 0.9,
  speedTrainerOn: true,
  speedTrainer: { startSpeed: 0.9, targetSpeed: 0.95, repetitionCount: 2 },
};

async function openTrainerSheet() {
  await openTool('Loop');
  await pressControl('button', /^Speed trainer/);
}

describe('speed trainer', () => {
  it('starts a loop at the start speed', async () => {
    await renderLoadedPlayer();
    await openTrainerSheet();

    await pressControl('switch', 'Speed trainer');

    expect(screen.getByText('Repeat 1 of 2 at 0.70×')).toBeOnTheScreen();
    await closeSheet();
    expect(getChip('Loop')).toHaveAccessibleName('Loop: 1/2');
    expect(getSliderText('Speed')).toBe('0.70×');
  });

  it('says how many repeats its settings take', async () => {
    await renderLoadedPlayer();
    await openTrainerSheet();

    await pressControl('button', 'Increase repeats per step');

    expect(
      screen.getByText('Reaches 1.00× after 18 repeats'),
    ).toBeOnTheScreen();
  });

  it('keeps the start speed below the target speed', async () => {
    await renderLoadedPlayer({ mix: TRAINING_MIX });

    await openTrainerSheet();

    expect(screen.getByLabelText('Increase start speed')).toBeDisabled();
    expect(screen.getByLabelText('Decrease target speed')).toBeDisabled();
  });

  it('says when playback has reached the target', async () => {
    await renderLoadedPlayer({ mix: TRAINING_MIX });

    await pressControl('button', 'Play');

    await waitFor(() => expect(getSliderText('Speed')).toBe('0.95×'));
    await pressControl('button', 'Pause');
    await openTrainerSheet();
    expect(screen.getByText(/^Target reached/)).toBeOnTheScreen();
  });

  it('stops when the speed slider moves, and the loop continues', async () => {
    await renderLoadedPlayer({ mix: TRAINING_MIX });

    stepSlider('Speed', -1);

    expect(
      await screen.findByRole('button', { name: 'Loop: On' }),
    ).toBeOnTheScreen();
  });

  it('stops when the loop is switched off', async () => {
    await renderLoadedPlayer({ mix: TRAINING_MIX });
    await openTool('Loop');

    await pressControl('switch', 'Loop');

    expect(screen.getByLabelText('Speed trainer: Off')).toBeOnTheScreen();
  });

  it('is unavailable while the metronome loads', async () => {
    const { audioPlayers } = await renderLoadedPlayer();
    audioPlayers.blockLoading('metronome');
    await openTool('Metronome');

    await pressControl('switch', 'Metronome');

    await closeSheet();
    await openTrainerSheet();
    expect(
      screen.getByRole('switch', { name: 'Speed trainer' }),
    ).toBeDisabled();
    expect(screen.getByLabelText('Increase target speed')).toBeDisabled();
  });
});
