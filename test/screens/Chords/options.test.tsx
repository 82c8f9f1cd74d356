import { screen } from '@testing-library/react-native';
import { getCorrectionKey } from '../../../model/chords/corrections';
import { createChordEvent } from '../../support/chordFixtures';
import {
  getRowNames,
  pressControl,
  renderChordsScreen,
} from '../../support/chordsScreen';

/** Opens the editor for the chord at 0:02 and presses the controls with the given labels. */
async function editSecondChord(...labels: string[]) {
  for (const label of [/^More for .* at 0:02/, 'Correct chord', ...labels]) {
    await pressControl(label);
  }
}

function renderWithCorrection(symbol: string) {
  const corrections = {
    [getCorrectionKey(createChordEvent('G', 2000, 4000))]: symbol,
  };
  return renderChordsScreen('C G', { chordOptions: { corrections } });
}

beforeEach(() => jest.useFakeTimers());

describe('chord options', () => {
  it.each([
    [
      'Use the suggestion',
      ['G major', 'E minor seventh', 'C major', 'D major'],
    ],
    ['Fret 1', ['A major', 'F sharp minor seventh', 'D major', 'E major']],
    ['Simplify chords', ['B flat major', 'G minor', 'E flat major', 'F major']],
  ])('rewrites the chords for "%s"', async (label, expectedNames) => {
    await renderChordsScreen('Bb Gm7 Eb F');
    await pressControl('Chord options');

    await pressControl(label);

    expect(getRowNames()).toEqual(expectedNames);
  });

  it('uses a chosen position for every occurrence of the chord', async () => {
    await renderChordsScreen('C A C A');
    await pressControl('More for A major at 0:02');

    await pressControl(/^Fret 5. Finger 1: barre from low E/);

    expect(
      screen.getAllByLabelText(/^A major at .* barre from low E/),
    ).toHaveLength(2);
  });
});

describe('corrections', () => {
  it('changes only the edited occurrence', async () => {
    await renderChordsScreen('C G C G');
    await editSecondChord('E', 'minor', 'Over G');

    await pressControl('Save');

    expect(getRowNames()).toEqual([
      'C major',
      'E minor over G',
      'C major',
      'G major',
    ]);
  });

  it('changes every occurrence on request', async () => {
    await renderChordsScreen('C G C G');
    await editSecondChord('seventh', 'Change every G');

    await pressControl('Save');

    expect(getRowNames()).toEqual([
      'C major',
      'G seventh',
      'C major',
      'G seventh',
    ]);
  });

  it('stores a shape that was edited with a capo at sounding pitch', async () => {
    await renderChordsScreen('D A', { chordOptions: { capoFret: 2 } });
    await editSecondChord('A', 'minor', 'Save');

    await pressControl('Piano');

    expect(getRowNames()).toEqual(['D major', 'B minor']);
  });

  it('discards an edit when the sheet is dismissed', async () => {
    await renderChordsScreen('C G');
    await editSecondChord('minor');

    await pressControl('Dismiss');

    expect(getRowNames()).toEqual(['C major', 'G major']);
  });

  it.each([
    ['Em', 'More for E minor at 0:02'],
    ['C', 'More for C major at 0:00'],
  ])('undoes a correction to %s', async (symbol, label) => {
    await renderWithCorrection(symbol);
    await pressControl(label);

    await pressControl('Undo correction');

    expect(getRowNames()).toEqual(['C major', 'G major']);
  });

  it('undoes all corrections after a confirmation', async () => {
    await renderWithCorrection('Em');
    await pressControl('Chord options');
    await pressControl('Undo all');

    await pressControl(/^Undo all corrections$/);

    expect(getRowNames()).toEqual(['C major', 'G major']);
  });
});
