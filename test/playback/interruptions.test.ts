import { STEM_KINDS } from '../../model/stem';
import { expectNear } from '../support/expectNear';
import {
  PLATFORMS,
  renderPlayback,
  setForeground,
} from '../support/renderPlayback';

jest.useFakeTimers();

describe.each(PLATFORMS)('interruptions on %s', platform => {
  it.each(['startCall', 'removeHeadphones'] as const)(
    'pauses and keeps the position after %s',
    async action => {
      const song = await renderPlayback(platform);
      await song.play(1000);
      const audioPositionMs = song.getAudioPositionMs();

      await song.runAction(song.players[action]);

      expect(song.getState().status).toBe('paused');
      expect(song.players.getAudibleTracks()).toEqual([]);
      expectNear(song.getMix().positionMs, audioPositionMs, 20);
    },
  );

  it('does not resume at a loop boundary just after the headphones were removed', async () => {
    const song = await renderPlayback(platform, {
      mix: { loopOn: true, loopEndMs: 1000 },
    });
    await song.play(950);

    await song.runAction(song.players.removeHeadphones);

    expect(song.players.getPlayer('drums').starts).toHaveLength(1);
    expect(song.getState().status).toBe('paused');
  });

  it('stays silent when a volume changes after a call', async () => {
    const song = await renderPlayback(platform);
    await song.play();
    await song.runAction(song.players.startCall);
    song.players.endCall();

    await song.changeMix({ masterVolume: 50 });

    expect(song.players.getAudibleTracks()).toEqual([]);
  });

  it('plays in sync after a call', async () => {
    const song = await renderPlayback(platform);
    await song.play();
    await song.runAction(song.players.startCall);
    song.players.endCall();

    await song.play();

    expect(song.players.getAudibleTracks()).toEqual(STEM_KINDS);
    expect(song.getDriftMs()).toBe(0);
  });

  it('returns to paused when the system refuses to play during a call', async () => {
    const song = await renderPlayback(platform, { mix: { positionMs: 4250 } });
    song.players.startCall();

    await song.play(3000);

    expect(song.getState().status).toBe('paused');
    expect(song.transport.getPositionMs()).toBe(4250);
  });

  it('pauses for a call after the song has once played to its end', async () => {
    const song = await renderPlayback(platform, {
      mix: { positionMs: 59_500 },
    });
    await song.play(1000);
    await song.play();

    await song.runAction(song.players.startCall);

    expect(song.getState().status).toBe('paused');
  });
});

describe.each(PLATFORMS)('background on %s', platform => {
  it('is silent and has saved the position in the background', async () => {
    const song = await renderPlayback(platform);
    await song.play(1000);

    await setForeground(song.services, false);

    expect(song.players.getAudibleTracks()).toEqual([]);
    expectNear(song.getMix().positionMs, song.getAudioPositionMs(), 20);
  });

  it('brings stems that stopped apart to one position before it resumes', async () => {
    const song = await renderPlayback(platform);
    await song.play(1000);
    await setForeground(song.services, false);
    song.players.getPlayer('bass').moveTo(1200);

    await setForeground(song.services, true);

    const { starts } = song.players.getPlayer('bass');
    expect(starts[starts.length - 1].positionMs).toBe(900);
    expect(song.players.getAudibleTracks()).toEqual(STEM_KINDS);
    expect(song.getDriftMs()).toBe(0);
  });

  it('stays paused on return if it was paused', async () => {
    const song = await renderPlayback(platform);
    await setForeground(song.services, false);

    await setForeground(song.services, true);

    expect(song.players.getAudibleTracks()).toEqual([]);
  });

  it('stays paused on return from a call', async () => {
    const song = await renderPlayback(platform);
    await song.play();
    await song.runAction(song.players.startCall);
    await setForeground(song.services, false);
    song.players.endCall();

    await setForeground(song.services, true);

    expect(song.players.getAudibleTracks()).toEqual([]);
  });
});
