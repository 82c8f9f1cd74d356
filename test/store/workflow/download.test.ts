import { STEM_KINDS } from '../../../model/stem';
import {
  ConnectionError,
  type JobsApi,
  ResponseError,
} from '../../../services/JobsApi';
import { restartSong } from '../../../store/songs/songCommands';
import { TRANSFER_RETRY_DELAY_MS } from '../../../store/workflow/runSongPhase';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  advancePolls,
  createServicesWithPendingSongs,
  listDocumentPaths,
  SOURCE_PATH,
  startWorkflow,
} from '../../support/startWorkflow';

const READY_PATHS = [
  ...[
    ...STEM_KINDS.map(kind => `${kind}.wav`),
    'analysis.json',
    'spectrogram.png',
    'waveforms.json',
  ].map(name => `songs/song-1/results/${name}`),
  SOURCE_PATH,
].sort();

let services: FakeServices;
let downloadResult: JobsApi['downloadResult'];

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createServicesWithPendingSongs();
  services.jobsApi.steps = [{ status: 'done' }];
  downloadResult = services.jobsApi.downloadResult;
});
afterEach(() => jest.useRealTimers());

/** Runs damageFile after each download of the named result. */
function damageDownload(
  name: string,
  damageFile: (path: string) => Promise<void>,
) {
  services.jobsApi.downloadResult = async (context, download) => {
    await downloadResult(context, download);
    if (download.name === name) {
      await damageFile(download.path);
    }
  };
}

async function truncateFile(path: string) {
  const { files } = services.documentFiles;
  files.set(path, files.get(path)!.subarray(0, -4));
}

describe('download', () => {
  it('makes the song ready with six stems and its analysis', async () => {
    const { getSong } = await startWorkflow(services);

    expect(getSong()).toMatchObject({
      status: 'ready',
      bpm: 96,
      key: 'A minor',
      durationMs: 10_000,
      stems: STEM_KINDS.map(kind => ({
        kind,
        downloaded: true,
        localUri: `songs/song-1/results/${kind}.wav`,
      })),
    });
    expect(listDocumentPaths(services)).toEqual(READY_PATHS);
  });

  it.each([
    ['a truncated stem', 'bass', truncateFile],
    ['a truncated spectrogram', 'spectrogram', truncateFile],
    [
      'a web page',
      'bass',
      (path: string) =>
        services.documentFiles.writeText(
          path,
          '<html>Sign in to this network</html>',
        ),
    ],
    [
      'an empty file',
      'bass',
      (path: string) => services.documentFiles.writeText(path, ''),
    ],
    ['status 500', 'bass', () => Promise.reject(new ResponseError(500, null))],
  ])(
    'fails and keeps only the source when every download gives %s',
    async (_description, name, damageFile) => {
      damageDownload(name, damageFile);

      const { getSong } = await startWorkflow(services);

      expect(getSong().errorCode).toBe('download_failed');
      expect(listDocumentPaths(services)).toEqual([SOURCE_PATH]);
    },
  );

  it('downloads a stem again that was truncated once', async () => {
    damageDownload('bass', jest.fn().mockImplementationOnce(truncateFile));

    const { getSong } = await startWorkflow(services);

    expect(getSong().status).toBe('ready');
  });

  it.each([
    new ConnectionError('Connection reset'),
    new ResponseError(503, null),
  ])('resumes, leaving no partial file, after %s', async error => {
    damageDownload('bass', jest.fn().mockRejectedValueOnce(error));
    const { getSong } = await startWorkflow(services);
    expect(getSong()).toMatchObject({
      status: 'processing',
      stage: 'download',
    });

    await jest.advanceTimersByTimeAsync(TRANSFER_RETRY_DELAY_MS);

    expect(getSong().status).toBe('ready');
    expect(listDocumentPaths(services)).toEqual(READY_PATHS);
  });

  it('resumes after a kill without downloading the saved stems again', async () => {
    damageDownload('bass', () => new Promise(() => {}));
    await (await startWorkflow(services)).killApp();
    damageDownload('vocals', truncateFile);

    const { getSong } = await startWorkflow(services);

    expect(getSong().status).toBe('ready');
    expect(listDocumentPaths(services)).toEqual(READY_PATHS);
  });

  it('fails with storage_full when the remaining stems no longer fit', async () => {
    damageDownload('bass', async () => {
      services.device.freeBytes = 1000;
    });

    const { getSong } = await startWorkflow(services);

    expect(getSong().errorCode).toBe('storage_full');
  });

  it('fails with storage_full when a write reports a full disk', async () => {
    services.documentFiles.isFull = true;

    const { getSong } = await startWorkflow(services);

    expect(getSong().errorCode).toBe('storage_full');
  });

  it('replaces the damaged and missing files of a ready song that is split again', async () => {
    const { store } = await startWorkflow(services);
    const { documentFiles } = services;
    const expectedBytes = await documentFiles.getSizeBytes('songs');
    await documentFiles.deletePath('songs/song-1/results/drums.wav');
    await truncateFile('songs/song-1/results/bass.wav');

    await store.dispatch(restartSong('song-1'));
    await advancePolls(0);

    expect(await documentFiles.getSizeBytes('songs')).toBe(expectedBytes);
  });
});
