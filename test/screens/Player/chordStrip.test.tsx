import { screen } from '@testing-library/react-native';
import type { SongSeed } from '../../fakes/seedLibrary';
import {
  createChordEvent,
  createChordEvents,
} from '../../support/chordFixtures';
import { pressControl, renderChordsScreen } from '../../support/chordsScreen';
import { renderAppWithOpenSong } from '../../support/renderApp';

const STRIP_LABEL = /^(Now: |No chord)/;

async function renderPlayer(seed: SongSeed) {
  await renderAppWithOpenSong({
    analysis: { chords: createChordEvents('C G Am F Dm E7') },
    ...seed,
  });
  await screen.findByLabelText('Play');
}

beforeEach(() => jest.useFakeTimers());

describe('chord strip', () => {
  it.each<[string, SongSeed, RegExp]>([
    [
      'the current chord and the next three',
      { mix: { positionMs: 2500 } },
      /^Now: G major\. Finger 1.*Next: A minor, F major, D minor$/,
    ],
    [
      'the first chord as upcoming before it starts',
      { analysis: { chords: [createChordEvent('C', 5000, 6000)] } },
      /^No chord\. Next: C major$/,
    ],
    [
      'no chord after the last one',
      { mix: { positionMs: 30_000 } },
      /^No chord$/,
    ],
    [
      'the shapes and the fret of a capo',
      { chordOptions: { capoFret: 5 } },
      /^Now: G major\..*Capo on fret 5$/,
    ],
  ])('shows %s', async (_, seed, expectedLabel) => {
    await renderPlayer(seed);

    expect(await screen.findByLabelText(STRIP_LABEL)).toHaveAccessibleName(
      expectedLabel,
    );
  });

  it('advances during playback', async () => {
    await renderPlayer({ mix: { positionMs: 1500 } });

    await pressControl('Play');

    expect(await screen.findByLabelText(/^Now: G major/)).toBeOnTheScreen();
  });

  it('keeps the instrument that was chosen on the Chords screen', async () => {
    await renderChordsScreen('C G');
    await pressControl('Piano');

    await pressControl('Back');

    expect(screen.getByLabelText(STRIP_LABEL)).toHaveAccessibleName(
      /Piano keys: C, E, G/,
    );
  });

  it('is hidden when the song has no chords', async () => {
    await renderPlayer({ analysis: { chords: [] } });

    expect(screen.queryByLabelText(STRIP_LABEL)).toBeNull();
  });
});
