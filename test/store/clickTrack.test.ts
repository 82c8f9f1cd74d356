import { getStemPath } from '../../model/songPaths';
import { calculateStemBytes, WAV_HEADER_BYTES } from '../../model/wavHeader';
import { writeSongClickTrack } from '../../store/clickTrack';
import { loadStore } from '../../store/loadStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedLibrary, type SongSeed } from '../fakes/seedLibrary';
import { expectNear } from '../support/expectNear';
import { findClicks } from '../support/findClicks';

async function renderClickTrack(seed: SongSeed, channelCount = 1) {
  const services = createFakeServices();
  await seedLibrary(services, { songs: [seed], sampleRate: 8000 });
  const store = await loadStore(services);
  await store.dispatch(
    writeSongClickTrack('song-1', 'click.wav', channelCount),
  );
  return {
    file: services.cacheFiles.files.get('click.wav')!,
    stemFile: services.documentFiles.files.get(getStemPath('song-1', 'bass'))!,
  };
}

describe('writeSongClickTrack', () => {
  it('renders every click within 1 ms for 15 minutes, from beatOffsetMs', async () => {
    const song = { bpm: 117.37, beatOffsetMs: 413, durationMs: 15 * 60_000 };

    const clicks = findClicks(
      (await renderClickTrack({ song, mix: { metronomeTiming: 'steady' } }))
        .file,
    );

    expect(clicks).toHaveLength(1760);
    clicks.forEach(({ timeMs }, index) =>
      expectNear(timeMs, 413 + (index * 60_000) / 117.37, 1),
    );
  });

  it('clicks on the detected beats of a song that leaves the steady grid', async () => {
    const beatTimesMs = [100, 810, 1390, 2100];

    const { file } = await renderClickTrack({ analysis: { beatTimesMs } });

    expect(findClicks(file).map(({ timeMs }) => Math.round(timeMs))).toEqual(
      beatTimesMs,
    );
  });

  it('renders the downbeat loudest, near full scale and unclipped', async () => {
    const { file } = await renderClickTrack({
      mix: { metronomeSubdivision: 'double' },
    });

    const [downbeat, offbeat, beat] = findClicks(file);
    expectNear(downbeat.peak, 0.85, 0.1);
    expect(beat.peak).toBeLessThan(downbeat.peak);
    expect(offbeat.peak).toBeLessThan(beat.peak);
  });

  it('has the header of the stems when it is stereo', async () => {
    const { file, stemFile } = await renderClickTrack({}, 2);

    expect(file.slice(0, WAV_HEADER_BYTES)).toEqual(
      stemFile.slice(0, WAV_HEADER_BYTES),
    );
  });

  it('cuts a click that would outlast the song', async () => {
    const { file } = await renderClickTrack({ song: { durationMs: 2510 } }, 2);

    expect(file).toHaveLength(calculateStemBytes(2510, 8000));
  });

  it('rejects a song without a tempo', async () => {
    await expect(renderClickTrack({ song: { bpm: null } })).rejects.toThrow(
      'requires a bpm',
    );
  });
});
