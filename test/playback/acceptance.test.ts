import { act, screen } from '@testing-library/react-native';
import { DEFAULT_MIX, type MixState } from '../../model/mix';
import { mapStemKinds, STEM_KINDS } from '../../model/stem';
import { expectNear } from '../support/expectNear';
import {
  closeSheet,
  getSliderText,
  openTool,
  pressControl,
  stepSlider,
} from '../support/playerScreen';
import { renderAppWithOpenSong } from '../support/renderApp';
import {
  advanceTime,
  createPhoneLikeServices,
  PLATFORMS,
  setForeground,
} from '../support/renderPlayback';

jest.useFakeTimers();

const LOOP = { loopOn: true, loopStartMs: 30_000, loopEndMs: 35_000 };

async function toggleTool(tool: 'Loop' | 'Metronome') {
  await openTool(tool);
  await pressControl('switch', tool);
  await closeSheet();
}

describe.each(PLATFORMS)('the Player on %s', platform => {
  async function playSong(mix: Partial<MixState> = {}) {
    const services = createPhoneLikeServices(platform);
    await renderAppWithOpenSong({ mix }, {}, services);
    await pressControl('button', 'Play');
    await advanceTime(200);
    return { services, players: services.audioPlayers };
  }

  async function pressSwitch(name: string) {
    await pressControl('switch', name);
    await advanceTime(20);
  }

  it('acceptance check 4: muting vocals leaves the other stems at their levels', async () => {
    const { players } = await playSong({
      stemVolumes: { ...DEFAULT_MIX.stemVolumes, drums: 50, bass: 80 },
    });

    await pressSwitch('Mute vocals');

    expect(players.getAudibleTracks()).toHaveLength(5);
    expect(mapStemKinds(kind => players.getPlayer(kind).volume)).toEqual({
      vocals: 0,
      drums: 0.5,
      bass: 0.8,
      guitar: 1,
      piano: 1,
      other: 1,
    });
  });

  it('acceptance check 5: solo plays only the guitar, and unsolo restores the mutes', async () => {
    const { players } = await playSong({
      mutes: ['vocals', 'guitar', 'other'],
    });
    await pressSwitch('Solo guitar');
    expect(players.getAudibleTracks()).toEqual(['guitar']);

    await pressSwitch('Solo guitar');

    expect(players.getAudibleTracks()).toEqual(['drums', 'bass', 'piano']);
  });

  it('acceptance check 6: speed 0.6 slows every stem', async () => {
    const { players } = await playSong();

    stepSlider('Speed', -8);
    await advanceTime(500);

    const startsMs = mapStemKinds(kind => players.getPlayer(kind).positionMs);
    await advanceTime(1000);
    for (const kind of STEM_KINDS) {
      expectNear(players.getPlayer(kind).positionMs - startsMs[kind], 600, 1);
    }
  });

  it('acceptance check 7: a loop from 30 s to 35 s returns to 30 s', async () => {
    const { players } = await playSong({ ...LOOP, positionMs: 34_000 });

    await advanceTime(1300);

    expect(players.getPlayer('drums').starts).toMatchObject([
      { positionMs: 34_000 },
      { positionMs: 30_000 },
    ]);
    expect(getSliderText('Position')).toBe('0:30 of 1:00');
  });

  it('acceptance check 7: turning the loop off at 33 s continues from 33 s', async () => {
    const { players } = await playSong({ ...LOOP, positionMs: 32_800 });

    await toggleTool('Loop');

    expect(getSliderText('Position')).toBe('0:33 of 1:00');
    await advanceTime(3000);
    expect(getSliderText('Position')).toBe('0:36 of 1:00');
    expect(players.getPlayer('drums').starts).toHaveLength(1);
  });

  it('acceptance check 8: the speed slider is disabled while the metronome loads', async () => {
    const { players } = await playSong();
    const finishLoading = players.blockLoading('metronome');
    await toggleTool('Metronome');
    expect(
      await screen.findByRole('adjustable', { name: 'Speed' }),
    ).toBeDisabled();

    finishLoading();
    await advanceTime(200);

    expect(screen.getByRole('adjustable', { name: 'Speed' })).toBeEnabled();
    expect(players.getAudibleTracks()).toContain('metronome');
  });

  it('acceptance check 12: playback resumes in position and in sync after 2 minutes in the background', async () => {
    const { services, players } = await playSong({ positionMs: 20_000 });
    const drums = players.getPlayer('drums');
    const stopPositionMs = drums.positionMs;
    await setForeground(services, false);
    await act(async () => jest.advanceTimersByTime(120_000));

    await setForeground(services, true);

    const lastStart = drums.starts[drums.starts.length - 1];
    expectNear(lastStart.positionMs, stopPositionMs, 100);
    expect(players.getAudibleTracks()).toEqual(STEM_KINDS);
    for (const kind of STEM_KINDS) {
      expect(players.getPlayer(kind).positionMs).toBe(drums.positionMs);
    }
  });
});
