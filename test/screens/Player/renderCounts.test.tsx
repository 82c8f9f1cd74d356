import { screen } from '@testing-library/react-native';
import * as PositionText from '../../../components/scrubbing/PositionText';
import * as ControlPanel from '../../../screens/Player/Controls/ControlPanel';
import * as Fader from '../../../screens/Player/Mixer/Fader';
import * as Timeline from '../../../screens/Player/Timeline/Timeline';
import {
  getSliderText,
  pressControl,
  renderLoadedPlayer,
  stepSlider,
} from '../../support/playerScreen';

const renderSpies = {
  ControlPanel: jest.spyOn(ControlPanel, 'ControlPanel'),
  Fader: jest.spyOn(Fader, 'Fader'),
  PositionText: jest.spyOn(PositionText, 'PositionText'),
  Timeline: jest.spyOn(Timeline, 'Timeline'),
};

/** Returns how often each component rendered during action, omitting those that did not. */
async function countRenders(action: () => unknown) {
  jest.clearAllMocks();
  await action();
  return Object.fromEntries(
    Object.entries(renderSpies)
      .map(([name, spy]) => [name, spy.mock.calls.length] as const)
      .filter(([, renderCount]) => renderCount > 0),
  );
}

describe('Player render counts', () => {
  beforeEach(async () => {
    await renderLoadedPlayer({ silentStems: ['other'] });
    await screen.findByText('Not in this song');
    await screen.findByRole('button', { name: 'Chords' });
  });

  it('renders only the time, once a second, while playing across a chord change', async () => {
    const renderCounts = await countRenders(async () => {
      await pressControl('button', 'Play');
      await screen.findByText(/^0:0[3-9]$/);
      await pressControl('button', 'Pause');
    });

    const [, playedSeconds] = getSliderText('Position').match(/^0:(\d+)/)!;
    expect(Object.keys(renderCounts)).toEqual(['PositionText']);
    expect(renderCounts.PositionText).toBeLessThanOrEqual(
      Number(playedSeconds),
    );
  });

  it('renders one fader when a volume changes', async () => {
    const renderCounts = await countRenders(() =>
      stepSlider('Bass volume', -1),
    );

    expect(renderCounts).toEqual({ Fader: 1 });
  });
});
