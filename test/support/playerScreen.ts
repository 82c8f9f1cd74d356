import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { SongSeed } from '../fakes/seedLibrary';
import { renderAppWithOpenSong } from './renderApp';

type Tool = 'Loop' | 'Metronome' | 'Mix' | 'Master';

export const NO_TEMPO_SONG: SongSeed = {
  song: { bpm: null, beatOffsetMs: null },
  analysis: { beatTimesMs: [], downbeatTimesMs: [] },
};

/** Opens a song in the Player and waits until it can be played. */
export async function renderLoadedPlayer(songSeed: SongSeed = {}) {
  const services = await renderAppWithOpenSong(songSeed);
  await screen.findByRole('button', { name: 'Play' });
  return services;
}

export async function pressControl(
  role: 'button' | 'switch' | 'radio',
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function getChip(tool: Tool) {
  return screen.getByRole('button', { name: new RegExp(`^${tool}: `) });
}

export async function openTool(tool: Tool) {
  await userEvent.press(getChip(tool));
}

export async function closeSheet() {
  await pressControl('button', 'Dismiss');
}

export function getSlider(name: string) {
  return screen.getByRole('adjustable', { name });
}

export function getSliderText(name: string): string {
  return getSlider(name).props['aria-valuetext'];
}

export function getLoopTexts() {
  return [getSliderText('Loop start'), getSliderText('Loop end')];
}

/** Adjusts a slider as a screen reader does. A negative stepCount decrements. */
export function stepSlider(name: string, stepCount: number) {
  const actionName = stepCount > 0 ? 'increment' : 'decrement';
  for (let index = 0; index < Math.abs(stepCount); index++) {
    fireEvent(getSlider(name), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}
