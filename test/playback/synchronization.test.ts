import { STEM_KINDS } from '../../model/stem';
import { expectNear } from '../support/expectNear';
import {
  advanceTime,
  PLATFORMS,
  renderPlayback,
} from '../support/renderPlayback';

jest.useFakeTimers();

describe.each(PLATFORMS)('synchronization on %s', platform => {
  it('seeks to the 100 ms boundary before the target and reports the target', async () => {
    const song = await renderPlayback(platform);

    await song.runAction(() => song.transport.seek(2567));

    expect(song.getStemPositionsMs()).toEqual(Array(6).fill(2500));
    expect(song.transport.getPositionMs()).toBe(2567);
  });

  it('seeks only after the players have stopped', async () => {
    const song = await renderPlayback(platform);
    await song.play();

    await song.runAction(() => song.transport.seek(20_000));

    expect(song.players.getPlayer('drums').starts).toMatchObject([
      { positionMs: 0 },
      { positionMs: 20_000 },
    ]);
  });

  it('resumes once, at the last target, after rapid seeks', async () => {
    const song = await renderPlayback(platform);
    await song.play();

    for (let targetMs = 1000; targetMs <= 9000; targetMs += 1000) {
      await song.runAction(() => song.transport.seek(targetMs), 8);
    }
    await advanceTime(500);

    expect(song.players.getPlayer('drums').starts).toMatchObject([
      { positionMs: 0 },
      { positionMs: 9000 },
    ]);
    expect(song.getDriftMs()).toBe(0);
  });

  it('does not wait for onSeek when the players are already at the position', async () => {
    const song = await renderPlayback(platform, { mix: { positionMs: 4200 } });

    await song.play(20);

    expect(song.players.getAudibleTracks()).toEqual(STEM_KINDS);
  });

  it.each(['onSeek', 'onPlaybackStateChanged'] as const)(
    'resumes in sync when %s is never emitted',
    async eventName => {
      const song = await renderPlayback(platform);
      song.players.device.droppedEvents.add(eventName);
      await song.play();

      await song.runAction(() => song.transport.seek(20_000), 2000);

      expect(song.players.getAudibleTracks()).toEqual(STEM_KINDS);
      expect(song.getDriftMs()).toBe(0);
    },
  );

  it('keeps playing when events arrive after their timeouts', async () => {
    const song = await renderPlayback(platform);
    await song.play();
    song.players.device.eventDelayMs = 1500;

    await song.runAction(() => song.transport.seek(20_000), 4000);

    expect(song.getState().status).toBe('playing');
    expect(song.players.getPlayer('drums').starts).toHaveLength(2);
  });

  it('continues from the same position at a new speed', async () => {
    const song = await renderPlayback(platform, { mix: { speed: 0.8 } });
    await song.play(1000);

    await song.changeMix({ speed: 0.6 });

    const { starts, rate } = song.players.getPlayer('drums');
    expect(starts.filter(start => start.volume > 0)).toMatchObject([
      { positionMs: 0 },
      { positionMs: 700 },
    ]);
    expect(rate).toBe(0.6);
  });

  it('stays silent and in position when the speed changes while paused', async () => {
    const song = await renderPlayback(platform, {
      mix: { speed: 0.8, positionMs: 4200 },
    });

    await song.changeMix({ speed: 0.6 });

    const { starts, volume } = song.players.getPlayer('drums');
    expect(starts.filter(start => start.volume > 0)).toEqual([]);
    expect(song.getStemPositionsMs()).toEqual(Array(6).fill(4200));
    expect(volume).toBe(1);
  });

  it.each([0.5, 1, 1.5])(
    'follows the audio of a slowly starting output at speed %d',
    async speed => {
      const song = await renderPlayback(platform, { mix: { speed } });
      song.players.device.startLatencyMs = 450;

      await song.play(1000);

      expectNear(song.transport.getPositionMs(), song.getAudioPositionMs(), 30);
    },
  );
});

describe.each(PLATFORMS)('drift on %s', platform => {
  async function playWithLateBass(lagMs: number) {
    const song = await renderPlayback(platform);
    await song.play();
    const bass = song.players.getPlayer('bass');
    await song.runAction(() => bass.moveTo(bass.positionMs - lagMs), 4000);
    return song;
  }

  it('resynchronizes a stem that has fallen behind', async () => {
    const song = await playWithLateBass(30);

    expect(song.players.getAudibleTracks()).toEqual(STEM_KINDS);
    expect(song.getDriftMs()).toBe(0);
  });

  it('never restarts stems that are in sync', async () => {
    const song = await renderPlayback(platform, { mix: { speed: 1.5 } });

    await song.play(6000);

    expect(song.players.getPlayer('drums').starts).toHaveLength(1);
  });

  it('reports the drift as a diagnostics event when the song closes', async () => {
    const song = await playWithLateBass(30);

    await song.closeSong();

    const [{ name, values }] = song.services.jobsApi.diagnosticsEvents;
    expect(name).toBe('playback_drift');
    expect(values.correctionCount).toBe(1);
    expectNear(values.maxDriftMs as number, 30, 10);
  });
});
