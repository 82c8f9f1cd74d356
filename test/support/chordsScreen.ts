import { fireEventAsync, screen, within } from '@testing-library/react-native';
import type { ChordEvent } from '../../model/analysis';
import type { FakeServices } from '../fakes/createFakeServices';
import type { LibrarySeed, SongSeed } from '../fakes/seedLibrary';
import { createChordEvents } from './chordFixtures';
import { renderAppWithOpenSong } from './renderApp';

/** Opens the Chords screen of a song. Space-separated symbols last two seconds each. */
export async function renderChordsScreen(
  chords: string | ChordEvent[],
  seed: SongSeed = {},
  settings?: LibrarySeed['settings'],
  services?: FakeServices,
) {
  const events =
    typeof chords === 'string' ? createChordEvents(chords) : chords;
  await renderAppWithOpenSong(
    { analysis: { chords: events }, ...seed },
    settings,
    services,
  );
  await screen.findByLabelText('Play');
  await pressControl('Chords');
}

export async function pressControl(label: string | RegExp) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

/** Returns the spoken name of each chord in the timeline. */
export function getRowNames() {
  return screen
    .getAllByLabelText(/^More for /)
    .map(
      button => /^More for (.*) at /.exec(button.props.accessibilityLabel)![1],
    );
}

/** Returns the spoken name of the highlighted chord, or null. */
export function getHighlightedName(
  timeline = screen.getByTestId('chord-timeline'),
) {
  const row = within(timeline).queryByLabelText(/^Now: .* at \d/);
  return row && /^Now: (.*?) at \d/.exec(row.props.accessibilityLabel)![1];
}
