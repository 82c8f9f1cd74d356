import { parseMidi } from 'midi-file';
import {
  createExportJob,
  EXPORT_ITEMS,
  type ExportItem,
} from '../../../model/exportJob';
import {
  EXPORT_RETENTION_MS,
  getExportDirectory,
} from '../../../model/exportPaths';
import { estimateExportBytes } from '../../../model/exportSize';
import { DEFAULT_MIX } from '../../../model/mix';
import type { ExportFormat } from '../../../model/settings';
import { getStemPath } from '../../../model/songPaths';
import type { StemKind } from '../../../model/stem';
import { WAV_HEADER_BYTES } from '../../../model/wavHeader';
import { chordsCorrected } from '../../../store/chordOptionsSlice';
import { renderExport } from '../../../store/exports/renderExport';
import { loadStore } from '../../../store/loadStore';
import { createFakeServices } from '../../fakes/createFakeServices';
import { seedLibrary, type SongSeed } from '../../fakes/seedLibrary';

async function createLibrary(seed: SongSeed = {}) {
  const services = createFakeServices();
  await seedLibrary(services, {
    songs: [{ song: { durationMs: 5000 }, ...seed }],
  });
  const store = await loadStore(services);
  const { cacheFiles, documentFiles } = services;
  return {
    ...services,
    store,
    readStem: (kind: StemKind) =>
      documentFiles.files.get(getStemPath('song-1', kind))!,
    async renderFiles(items: ExportItem[], format: ExportFormat = 'wav') {
      const job = createExportJob('job-1', 'song-1', { items, format });
      const paths = await store.dispatch(
        renderExport(job, new AbortController(), () => {}),
      );
      return paths.map(path => cacheFiles.files.get(path)!);
    },
    async writeEarlierExport(ageMs: number) {
      const job = { id: 'job-0', songId: 'song-2' };
      const path = `${getExportDirectory(job, Date.now() - ageMs)}/Bass.wav`;
      await cacheFiles.writeText(path, 'RIFF');
      return path;
    },
  };
}

function readSamples(wav: Uint8Array) {
  return new Int16Array(wav.buffer, WAV_HEADER_BYTES);
}

describe('renderExport', () => {
  it('copies a stem unchanged whatever the mix', async () => {
    const library = await createLibrary({
      mix: { mutes: ['bass'], masterVolume: 50 },
    });

    const [file] = await library.renderFiles(['bass']);

    expect(Buffer.compare(file, library.readStem('bass'))).toBe(0);
  });

  it('applies the mutes, stem volumes and master volume to the mix', async () => {
    const library = await createLibrary({
      mix: {
        mutes: ['vocals', 'guitar', 'piano', 'other'],
        stemVolumes: { ...DEFAULT_MIX.stemVolumes, drums: 50 },
        masterVolume: 80,
      },
    });
    const bass = readSamples(library.readStem('bass'));
    const drums = readSamples(library.readStem('drums'));

    const [file] = await library.renderFiles(['mix']);

    const mismatchIndex = readSamples(file).findIndex(
      (sample, index) =>
        Math.abs(sample - 0.8 * bass[index] - 0.4 * drums[index]) > 1,
    );
    expect(mismatchIndex).toBe(-1);
  });

  it('gives the click track the format and length of the stems', async () => {
    const library = await createLibrary();

    const [stem, click] = await library.renderFiles(['drums', 'click']);

    expect(click.slice(0, WAV_HEADER_BYTES)).toEqual(
      stem.slice(0, WAV_HEADER_BYTES),
    );
  });

  it('deletes the temporary file of the click track', async () => {
    const library = await createLibrary();

    await library.renderFiles(['click']);

    expect(library.cacheFiles.files.size).toBe(1);
  });

  it('writes corrected chords to the MIDI file', async () => {
    const chords = [
      { startMs: 0, endMs: 2000, symbol: 'C', root: 'C', quality: 'maj' },
    ];
    const library = await createLibrary({ analysis: { chords } });
    library.store.dispatch(
      chordsCorrected({ songId: 'song-1', detections: chords, symbol: 'C7' }),
    );

    const [file] = await library.renderFiles(['midi']);

    const markers = parseMidi(file).tracks[0].filter(
      ({ type }) => type === 'marker',
    );
    expect(markers).toMatchObject([{ text: 'C7' }]);
  });

  it.each<ExportFormat>(['wav', 'mp3_320', 'mp3_192'])(
    'writes %s files within 5%% of the estimated size',
    async format => {
      const library = await createLibrary();
      const song = library.store.getState().songs.entities['song-1'];
      const items = [...EXPORT_ITEMS];

      const files = await library.renderFiles(items, format);

      const ratio =
        estimateExportBytes(song, { items, format }) /
        Buffer.concat(files).length;
      expect(Math.abs(ratio - 1)).toBeLessThan(0.05);
    },
  );

  it('cancels and deletes the other files when one fails', async () => {
    const library = await createLibrary();
    library.encoder.isBlocked = true;
    await library.documentFiles.deletePath(getStemPath('song-1', 'piano'));

    await expect(library.renderFiles([...EXPORT_ITEMS])).rejects.toMatchObject({
      code: 'invalid_input',
    });

    expect(library.cacheFiles.files.size).toBe(0);
  });

  it('deletes an expired export', async () => {
    const library = await createLibrary();
    const path = await library.writeEarlierExport(EXPORT_RETENTION_MS + 1000);

    await library.renderFiles(['bass']);

    expect(library.cacheFiles.files.has(path)).toBe(false);
  });

  it('keeps a recent export, which another app may still be reading', async () => {
    const library = await createLibrary();
    const path = await library.writeEarlierExport(1000);

    await library.renderFiles(['bass']);

    expect(library.cacheFiles.files.has(path)).toBe(true);
  });

  it('deletes a recent export when its space is required', async () => {
    const library = await createLibrary();
    const path = await library.writeEarlierExport(1000);
    library.device.freeBytes = 1000;

    await library.renderFiles(['bass']);

    expect(library.cacheFiles.files.has(path)).toBe(false);
  });
});
