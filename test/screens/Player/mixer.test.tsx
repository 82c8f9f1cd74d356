import { screen } from '@testing-library/react-native';
import { DEFAULT_MIX } from '../../../model/mix';
import { STEM_KINDS } from '../../../model/stem';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  closeSheet,
  getChip,
  getSliderText,
  openTool,
  pressControl,
  renderLoadedPlayer,
  stepSlider,
} from '../../support/playerScreen';

function getStemGains({ audioPlayers }: FakeServices) {
  return STEM_KINDS.map(kind => audioPlayers.getPlayer(kind).volume);
}

describe('mixer', () => {
  it("changes one stem's gain by its fader's accessibility action", async () => {
    const services = await renderLoadedPlayer();

    stepSlider('Bass volume', -4);

    expect(getStemGains(services)).toEqual([1, 1, 0.8, 1, 1, 1]);
  });

  it('unmutes one of several muted stems', async () => {
    const services = await renderLoadedPlayer({
      mix: { mutes: ['vocals', 'drums'] },
    });

    await pressControl('switch', 'Mute vocals');

    expect(getStemGains(services)).toEqual([1, 0, 1, 1, 1, 1]);
  });

  it('says which stems are not in the song', async () => {
    await renderLoadedPlayer({ silentStems: ['piano'] });

    expect(await screen.findAllByText('Not in this song')).toHaveLength(1);
    expect(getSliderText('Piano volume')).toBe('100%, not in this song');
  });
});

describe('master volume', () => {
  it('scales every stem', async () => {
    const services = await renderLoadedPlayer();
    await openTool('Master');

    stepSlider('Master volume', -2);

    expect(getStemGains(services)).toEqual(Array(6).fill(0.9));
  });

  it('returns to 100% when its value is pressed', async () => {
    await renderLoadedPlayer({ mix: { masterVolume: 35 } });
    await openTool('Master');

    await pressControl('button', 'Reset master volume');

    await closeSheet();
    expect(getChip('Master')).toHaveAccessibleName('Master: 100%');
  });
});

describe('mix presets', () => {
  it.each([
    ['Full mix', 'Full mix', [1, 1, 1, 1, 1, 1]],
    ['Karaoke', 'Karaoke', [0, 1, 1, 1, 1, 1]],
    ['Acapella', 'Acapella', [1, 0, 0, 0, 0, 0]],
    ['Without guitar', 'No guitar', [1, 1, 1, 0, 1, 1]],
  ])('%s replaces a custom mix', async (tileName, chipValue, expectedGains) => {
    const services = await renderLoadedPlayer({
      mix: {
        stemVolumes: { ...DEFAULT_MIX.stemVolumes, piano: 30 },
        mutes: ['drums'],
        solo: 'bass',
      },
    });
    await openTool('Mix');

    await pressControl('radio', tileName);

    expect(getStemGains(services)).toEqual(expectedGains);
    expect(getChip('Mix')).toHaveAccessibleName(`Mix: ${chipValue}`);
  });

  it('names the mix Custom once a fader has moved', async () => {
    await renderLoadedPlayer();

    stepSlider('Drums volume', -1);

    expect(getChip('Mix')).toHaveAccessibleName('Mix: Custom');
  });
});
