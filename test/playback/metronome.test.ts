import { STEM_KINDS } from '../../model/stem';
import {
  type OpenSong,
  PLATFORMS,
  renderPlayback,
} from '../support/renderPlayback';

jest.useFakeTimers();

const ACTIONS: Record<string, (song: OpenSong) => Promise<void>> = {
  seek: song => song.runAction(() => song.transport.seek(20_345)),
  'loop jump': song =>
    song.changeMix({ loopOn: true, loopStartMs: 125, loopEndMs: 625 }),
  'speed change': song => song.changeMix({ speed: 0.6 }),
  pause: song => song.runAction(song.transport.pause).then(() => song.play()),
  'subdivision change': song =>
    song.changeMix({ metronomeSubdivision: 'double' }),
};

function expectMetronomeInTime(song: OpenSong) {
  expect(song.players.getAudibleTracks()).toContain('metronome');
  expect(song.players.getPlayer('metronome').positionMs).toBe(
    song.getAudioPositionMs(),
  );
}

describe.each(PLATFORMS)('metronome on %s', platform => {
  it('joins the playing stems in time', async () => {
    const song = await renderPlayback(platform, { mix: { speed: 0.8 } });
    await song.play();

    await song.changeMix({ metronomeOn: true });

    expectMetronomeInTime(song);
  });

  it.each(Object.keys(ACTIONS))('is in time after a %s', async actionName => {
    const song = await renderPlayback(platform, {
      mix: { metronomeOn: true, speed: 0.8 },
    });
    await song.play();

    await ACTIONS[actionName](song);

    expectMetronomeInTime(song);
  });

  it('stops without restarting the stems', async () => {
    const song = await renderPlayback(platform, { mix: { metronomeOn: true } });
    await song.play();

    await song.changeMix({ metronomeOn: false }, 3000);

    expect(song.players.getAudibleTracks()).toEqual(STEM_KINDS);
    expect(song.players.getPlayer('drums').starts).toHaveLength(1);
  });
});

describe('metronome loading', () => {
  it('lasts until the player has loaded the click track', async () => {
    const song = await renderPlayback('ios');
    const finishLoading = song.players.blockLoading('metronome');
    await song.changeMix({ metronomeOn: true });
    expect(song.getState().metronomeStatus).toBe('loading');

    await song.runAction(finishLoading);

    expect(song.getState().metronomeStatus).toBe('on');
  });

  it('is cancelled by switching the metronome off', async () => {
    const song = await renderPlayback('ios');
    song.players.blockLoading('metronome');
    await song.changeMix({ metronomeOn: true });

    await song.changeMix({ metronomeOn: false });

    expect(song.getState().metronomeStatus).toBe('off');
    expect(song.players.device.players.size).toBe(STEM_KINDS.length);
  });

  it('fails, and switches the metronome off, when the disk is full', async () => {
    const song = await renderPlayback('ios');
    song.services.cacheFiles.isFull = true;

    await song.changeMix({ metronomeOn: true });

    expect(song.getState().metronomeStatus).toBe('failed');
    expect(song.getMix().metronomeOn).toBe(false);
  });

  it('leaves the stems playing when the click track is unreadable', async () => {
    const song = await renderPlayback('ios');
    song.players.unreadableTracks.add('metronome');
    await song.play();

    await song.changeMix({ metronomeOn: true });

    expect(song.getState().metronomeStatus).toBe('failed');
    expect(song.players.getAudibleTracks()).toEqual(STEM_KINDS);
  });

  it('succeeds on a second attempt after a failure', async () => {
    const song = await renderPlayback('ios');
    song.services.cacheFiles.isFull = true;
    await song.changeMix({ metronomeOn: true });
    song.services.cacheFiles.isFull = false;

    await song.changeMix({ metronomeOn: true });

    expect(song.getState().metronomeStatus).toBe('on');
  });

  it('renders the click track again after the system has emptied the cache', async () => {
    const song = await renderPlayback('ios', { mix: { metronomeOn: true } });
    await song.changeMix({ metronomeOn: false });
    song.services.cacheFiles.files.clear();

    await song.changeMix({ metronomeOn: true });

    expect(song.services.cacheFiles.files.size).toBe(1);
  });

  it('keeps only the latest click track in the cache', async () => {
    const song = await renderPlayback('ios', { mix: { metronomeOn: true } });

    await song.changeMix({ metronomeSubdivision: 'half' }, 0);
    await song.changeMix({ metronomeTiming: 'follow' });

    expect([...song.services.cacheFiles.files.keys()]).toEqual([
      expect.stringMatching(/^songs\/song-1\//),
    ]);
  });

  it('does not start for a song without a tempo', async () => {
    const song = await renderPlayback('ios', {
      song: { bpm: null },
      mix: { metronomeOn: true },
    });

    expect(song.getState().metronomeStatus).toBe('off');
  });
});
