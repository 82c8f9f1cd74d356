import { getStemPath } from '../../model/songPaths';
import { STEM_KINDS } from '../../model/stem';
import { songRemoved } from '../../store/songs/songsSlice';
import { expectNear } from '../support/expectNear';
import { PLATFORMS, renderPlayback } from '../support/renderPlayback';

jest.useFakeTimers();

describe.each(PLATFORMS)('loading on %s', platform => {
  it('opens paused, with every stem at the saved position', async () => {
    const song = await renderPlayback(platform, { mix: { positionMs: 4200 } });

    expect(song.getState().status).toBe('paused');
    expect(song.getStemPositionsMs()).toEqual(Array(6).fill(4200));
  });

  it('defers play until the slowest stem has loaded', async () => {
    let finishLoading = () => {};
    const song = await renderPlayback(platform, {
      mix: { positionMs: 4200 },
      prepareServices: ({ audioPlayers }) => {
        finishLoading = audioPlayers.blockLoading('bass');
      },
    });
    await song.play();
    expect(song.players.getAudibleTracks()).toEqual([]);

    await song.runAction(finishLoading);

    expect(song.players.getAudibleTracks()).toEqual(STEM_KINDS);
    expect(song.getDriftMs()).toBe(0);
  });

  it('names the missing and the unreadable stems', async () => {
    const song = await renderPlayback(platform, {
      prepareServices: ({ audioPlayers, documentFiles }) => {
        documentFiles.files.delete(getStemPath('song-1', 'drums'));
        audioPlayers.unreadableTracks.add('piano');
      },
    });

    expect(song.getState()).toMatchObject({
      status: 'failed',
      failedStems: ['drums', 'piano'],
    });
  });

  it('fails when a stem emits neither onLoad nor onError', async () => {
    const song = await renderPlayback(platform, {
      prepareServices: ({ audioPlayers }) => audioPlayers.blockLoading('bass'),
    });

    await song.runAction(() => jest.advanceTimersByTime(20_000));

    expect(song.getState().failedStems).toEqual(['bass']);
  });

  it('loads the song again on retry', async () => {
    const song = await renderPlayback(platform, {
      mix: { positionMs: 4200 },
      prepareServices: ({ audioPlayers }) =>
        audioPlayers.unreadableTracks.add('piano'),
    });
    song.players.unreadableTracks.clear();

    await song.runAction(song.transport.retryLoading);

    expect(song.getState().status).toBe('paused');
    expect(song.getStemPositionsMs()).toEqual(Array(6).fill(4200));
  });

  it('stops all stems when one fails during playback', async () => {
    const song = await renderPlayback(platform);
    await song.play();

    await song.runAction(() => song.players.getPlayer('bass').emit('onError'));

    expect(song.getState().failedStems).toEqual(['bass']);
    expect(song.players.getAudibleTracks()).toEqual([]);
  });
});

describe.each(PLATFORMS)('transport on %s', platform => {
  it('starts all stems together', async () => {
    const song = await renderPlayback(platform);

    await song.play();

    expect(song.players.getAudibleTracks()).toEqual(STEM_KINDS);
    expect(song.getDriftMs()).toBe(0);
  });

  it('saves the position on pause', async () => {
    const song = await renderPlayback(platform);
    await song.play(1000);
    const audioPositionMs = song.getAudioPositionMs();

    await song.runAction(song.transport.pause);

    expect(song.players.getAudibleTracks()).toEqual([]);
    expectNear(song.getMix().positionMs, audioPositionMs, 20);
  });

  it.each([
    [2000, -5000, 0],
    [2000, 5000, 7000],
    [58_000, 5000, 60_000],
  ])('skips from %i by %i to %i', async (positionMs, deltaMs, expectedMs) => {
    const song = await renderPlayback(platform, { mix: { positionMs } });

    await song.runAction(() => song.transport.skip(deltaMs));

    expect(song.transport.getPositionMs()).toBe(expectedMs);
  });

  it('pauses at the start after the end of the song', async () => {
    const song = await renderPlayback(platform, {
      mix: { positionMs: 59_000 },
    });

    await song.play(2000);

    expect(song.getState().status).toBe('paused');
    expect(song.getStemPositionsMs()).toEqual(Array(6).fill(0));
  });

  it('plays from the start when the position is at the end', async () => {
    const song = await renderPlayback(platform, {
      mix: { positionMs: 60_000 },
    });

    await song.play();

    expect(song.players.getPlayer('drums').starts).toMatchObject([
      { positionMs: 0 },
    ]);
  });

  it('changes a volume without restarting the players', async () => {
    const song = await renderPlayback(platform);
    await song.play();

    await song.changeMix({ masterVolume: 40 });

    expect(song.players.getPlayer('drums').volume).toBe(0.4);
    expect(song.players.getPlayer('drums').starts).toHaveLength(1);
  });
});

describe('an open song', () => {
  it('keeps the screen awake only while it plays', async () => {
    const song = await renderPlayback('ios');
    await song.play();
    expect(song.services.device.isScreenAwake).toBe(true);

    await song.runAction(song.transport.pause);

    expect(song.services.device.isScreenAwake).toBe(false);
  });

  it('saves its position and releases everything when closed while playing', async () => {
    const song = await renderPlayback('ios', { mix: { metronomeOn: true } });
    await song.play(1000);
    const audioPositionMs = song.getAudioPositionMs();

    await song.closeSong();
    jest.runAllTicks();

    expectNear(song.getMix().positionMs, audioPositionMs, 20);
    expect(song.players.device.players.size).toBe(0);
    expect(song.services.cacheFiles.files.size).toBe(0);
    expect(song.services.device.isScreenAwake).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not recreate the mix of a deleted song when closed', async () => {
    const song = await renderPlayback('ios');
    await song.runAction(() => song.store.dispatch(songRemoved('song-1')));

    await song.closeSong();

    expect(song.store.getState().mixes).toEqual({});
  });
});
