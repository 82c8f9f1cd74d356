import { screen, userEvent } from '@testing-library/react-native';
import {
  closeSheet,
  getChip,
  getLoopTexts,
  getSliderText,
  NO_TEMPO_SONG,
  openTool,
  pressControl,
  renderLoadedPlayer,
  stepSlider,
} from '../../support/playerScreen';

const LOOP_MIX = { loopOn: true, loopStartMs: 10_100, loopEndMs: 19_900 };

describe('A and B buttons', () => {
  it('A marks the start and leaves the loop off', async () => {
    await renderLoadedPlayer({ mix: { positionMs: 12_300 } });

    await pressControl('button', 'Set loop start');

    expect(getLoopTexts()).toEqual(['0:12.3', '1:00.0']);
    expect(getChip('Loop')).toHaveAccessibleName('Loop: Off');
  });

  it('B marks the end and switches the loop on', async () => {
    await renderLoadedPlayer({
      mix: { ...LOOP_MIX, loopOn: false, positionMs: 31_000 },
    });

    await pressControl('button', 'Set loop end');

    expect(getLoopTexts()).toEqual(['0:10.1', '0:31.0']);
    expect(getChip('Loop')).toHaveAccessibleName('Loop: On');
  });

  it('A marks the nearest beat when snapping is on', async () => {
    await renderLoadedPlayer({ mix: { positionMs: 12_300, loopSnapOn: true } });

    await pressControl('button', 'Set loop start');

    expect(getSliderText('Loop start')).toBe('0:12.5');
  });
});

describe('loop handles', () => {
  it('move by one second per accessibility action', async () => {
    await renderLoadedPlayer({ mix: LOOP_MIX });

    stepSlider('Loop end', 2);

    expect(getLoopTexts()).toEqual(['0:10.1', '0:21.9']);
  });
});

describe('loop chip', () => {
  it('switches the loop off on a long press, and keeps its range', async () => {
    await renderLoadedPlayer({ mix: LOOP_MIX });

    await userEvent.longPress(getChip('Loop'), { duration: 700 });

    expect(getChip('Loop')).toHaveAccessibleName('Loop: Off');
    expect(getLoopTexts()).toEqual(['0:10.1', '0:19.9']);
  });
});

describe('loop sheet', () => {
  it('loops four bars when switched on before a loop has been set', async () => {
    await renderLoadedPlayer({ mix: { positionMs: 6000 } });
    await openTool('Loop');

    await pressControl('switch', 'Loop');

    await closeSheet();
    expect(getLoopTexts()).toEqual(['0:05.0', '0:15.0']);
  });

  it('loops the chosen number of bars from the playhead', async () => {
    await renderLoadedPlayer({ mix: { positionMs: 26_000 } });
    await openTool('Loop');

    await pressControl('radio', '2 bars');

    await closeSheet();
    expect(getLoopTexts()).toEqual(['0:25.0', '0:30.0']);
    expect(getChip('Loop')).toHaveAccessibleName('Loop: On');
  });

  it('moves an edge by a tenth of a second', async () => {
    await renderLoadedPlayer({ mix: LOOP_MIX });
    await openTool('Loop');

    await pressControl('button', 'Increase loop start');

    expect(screen.getByText('0:10.2')).toBeOnTheScreen();
  });

  it('snaps the existing loop when snapping is switched on', async () => {
    await renderLoadedPlayer({ mix: LOOP_MIX });
    await openTool('Loop');

    await pressControl('switch', 'Snap to beats');

    await closeSheet();
    expect(getLoopTexts()).toEqual(['0:10.0', '0:20.0']);
  });

  it('disables and explains the tools that need a tempo', async () => {
    await renderLoadedPlayer(NO_TEMPO_SONG);

    await openTool('Loop');

    expect(
      screen.getByRole('switch', { name: 'Snap to beats' }),
    ).toBeDisabled();
    expect(screen.getByText('Tempo not detected')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '4 bars' })).toBeDisabled();
    expect(screen.getByText(/^No bars were detected/)).toBeOnTheScreen();
  });
});
