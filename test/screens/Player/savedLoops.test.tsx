import { screen, userEvent } from '@testing-library/react-native';
import {
  closeSheet,
  getChip,
  getLoopTexts,
  getSliderText,
  openTool,
  pressControl,
  renderLoadedPlayer,
} from '../../support/playerScreen';

const SOLO = { id: 'loop-1', name: 'Solo', startMs: 40_000, endMs: 50_000 };

async function openLoopSheet(savedLoops = [SOLO]) {
  await renderLoadedPlayer({
    mix: { loopStartMs: 10_000, loopEndMs: 20_000, savedLoops },
  });
  await openTool('Loop');
}

async function typeLoopName(name: string) {
  await pressControl('button', 'Save this loop');
  await userEvent.paste(screen.getByLabelText('Name'), name);
}

function getSavedLoopLabels() {
  return screen
    .queryAllByRole('button', { name: /\d to \d/ })
    .map(button => button.props.accessibilityLabel);
}

describe('saved loops', () => {
  it('explains how to save the first loop', async () => {
    await openLoopSheet([]);

    expect(screen.getByText(/^None yet/)).toBeOnTheScreen();
  });

  it('lists a new loop under its trimmed name, in song order', async () => {
    await openLoopSheet();
    await typeLoopName('  Verse ');

    await pressControl('button', 'Save');

    expect(getSavedLoopLabels()).toEqual([
      'Verse, 0:10.0 to 0:20.0',
      'Solo, 0:40.0 to 0:50.0',
    ]);
  });

  it('numbers a loop whose name is blank', async () => {
    await openLoopSheet([]);
    await typeLoopName(' ');

    await pressControl('button', 'Save');

    expect(getSavedLoopLabels()).toEqual(['Loop 1, 0:10.0 to 0:20.0']);
  });

  it('keeps a typed name when its sheet is dismissed', async () => {
    await openLoopSheet();
    await typeLoopName('Bridge');

    await closeSheet();

    await pressControl('button', 'Save this loop');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bridge');
  });

  it('recalls a loop, switches it on and seeks to its start', async () => {
    await openLoopSheet();

    await pressControl('button', /^Solo, /);

    expect(getLoopTexts()).toEqual(['0:40.0', '0:50.0']);
    expect(getChip('Loop')).toHaveAccessibleName('Loop: On');
    expect(getSliderText('Position')).toBe('0:40 of 1:00');
  });

  it.each([
    ['Delete loop', 0],
    ['Cancel', 1],
  ])(
    'after "%s" in the confirmation, lists %d',
    async (answer, expectedCount) => {
      await openLoopSheet();
      await pressControl('button', 'Delete Solo');

      await pressControl('button', answer);

      expect(getSavedLoopLabels()).toHaveLength(expectedCount);
    },
  );
});
