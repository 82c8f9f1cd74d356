import { fireEvent, screen } from '@testing-library/react-native';
import { createChordEvent } from '../../support/chordFixtures';
import {
  getHighlightedName,
  getRowNames,
  pressControl,
  renderChordsScreen,
} from '../../support/chordsScreen';

function dragTimeline() {
  fireEvent(screen.getByTestId('chord-timeline'), 'scrollBeginDrag');
}

function getLoopedLabels() {
  return screen
    .queryAllByLabelText(/In the loop/)
    .map(row => row.props.accessibilityLabel.split('.')[0]);
}

beforeEach(() => jest.useFakeTimers());

describe('chord timeline', () => {
  it('starts with the default instrument', async () => {
    await renderChordsScreen('C G', {}, { defaultInstrument: 'piano' });

    expect(screen.getByRole('radio', { name: 'Piano' })).toBeChecked();
  });

  it('opens at the current chord of a long song', async () => {
    await renderChordsScreen(`${'C G '.repeat(12)}Bbm7 F`, {
      mix: { positionMs: 49_000 },
    });

    expect(getHighlightedName()).toBe('B flat minor seventh');
  });

  it('shows the earlier chords of a song that is too short to scroll', async () => {
    await renderChordsScreen('C G Am', { mix: { positionMs: 5000 } });

    expect(getRowNames()).toEqual(['C major', 'G major', 'A minor']);
  });

  it('highlights nothing in a gap between chords', async () => {
    const chords = [
      createChordEvent('C', 0, 1000),
      createChordEvent('G', 5000, 6000),
    ];

    await renderChordsScreen(chords, { mix: { positionMs: 3000 } });

    expect(getHighlightedName()).toBeNull();
  });

  it('shows "No diagram" for a symbol without a voicing', async () => {
    await renderChordsScreen('C G7alt');

    expect(screen.getByLabelText(/^G 7alt/)).toHaveTextContent(/No diagram/);
  });

  it('offers a way back after the user scrolls', async () => {
    await renderChordsScreen('C G');

    dragTimeline();

    expect(screen.getByText('Back to current chord')).toBeOnTheScreen();
  });

  it.each(['Back to current chord', /^G major at/])(
    'follows again after a press on %s',
    async label => {
      await renderChordsScreen('C G');
      dragTimeline();

      await pressControl(label);

      expect(screen.queryByText('Back to current chord')).toBeNull();
    },
  );
});

describe('loop between two chords', () => {
  it.each([
    [/^G major at/, /^F major at/],
    [/^F major at/, /^G major at/],
  ])(
    'loops from the earlier chord when %s and then %s are chosen',
    async (firstLabel, secondLabel) => {
      await renderChordsScreen('C G Am F Dm');
      await pressControl('Loop between two chords');
      await pressControl(firstLabel);

      await pressControl(secondLabel);

      expect(getLoopedLabels()).toEqual([
        'Now: G major at 0:02',
        'A minor at 0:04',
        'F major at 0:06',
      ]);
    },
  );

  it("starts from a chord's sheet", async () => {
    await renderChordsScreen('C G Am');
    await pressControl('More for A minor at 0:04');
    await pressControl('Loop from here');

    await pressControl(/^A minor at/);

    expect(getLoopedLabels()).toEqual(['Now: A minor at 0:04']);
  });

  it('keeps the previous loop and the position when cancelled', async () => {
    await renderChordsScreen('C G Am', {
      mix: { loopOn: true, loopStartMs: 0, loopEndMs: 2000, positionMs: 0 },
    });
    await pressControl('More for A minor at 0:04');
    await pressControl('Loop from here');

    await pressControl('Cancel loop');

    expect(getLoopedLabels()).toEqual(['Now: C major at 0:00']);
  });

  it('turns the loop off without moving', async () => {
    await renderChordsScreen('C G Am', {
      mix: { loopOn: true, loopStartMs: 0, loopEndMs: 4000, positionMs: 3000 },
    });

    await pressControl('Turn loop off');

    expect(getLoopedLabels()).toEqual([]);
    expect(getHighlightedName()).toBe('G major');
  });
});
