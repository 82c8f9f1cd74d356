import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { getSourcePath, getStemPath } from '../../model/songPaths';
import { isDiskFullError } from '../../services/FileStore';
import {
  createPhoneFileStore,
  type PhoneFileStore,
} from '../../services/phone/fileStore';
import { backupExclusions, downloads } from '../fakes/nativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('../fakes/nativeFs'));

let rootDirectory: string;
let files: PhoneFileStore;

beforeEach(() => {
  rootDirectory = mkdtempSync(`${tmpdir()}/sixstem-`);
  files = createPhoneFileStore(rootDirectory);
});
afterEach(() => rmSync(rootDirectory, { recursive: true }));

async function startDownload() {
  const controller = new AbortController();
  const response = files.downloadFile({
    url: 'https://stems.example.org/stem',
    headers: {},
    path: 'partial/stem',
    signal: controller.signal,
  });
  await new Promise(resolve => setImmediate(resolve));
  return { controller, response, download: downloads[downloads.length - 1] };
}

describe('phone FileStore', () => {
  it.each([
    [1, 5, [2, 3]],
    [3, 5, []],
    [0, 0, []],
  ])(
    'reads a 3-byte file from offset %d with length %d',
    async (offset, length, expected) => {
      await files.writeBytes('file', Uint8Array.of(1, 2, 3));

      expect([...(await files.readBytes('file', offset, length))]).toEqual(
        expected,
      );
    },
  );

  it('fills the gaps of a sparse file with zeros', async () => {
    await files.writeSparseFile('a/file', [
      { offset: 0, bytes: Uint8Array.of(1) },
      { offset: 3, bytes: Uint8Array.of(2) },
    ]);

    expect([...(await files.readBytes('a/file', 0, 9))]).toEqual([1, 0, 0, 2]);
  });

  it('moves a file onto an existing one', async () => {
    await files.writeText('a/new', 'new');
    await files.writeText('b/old', 'old');

    await files.moveFile('a/new', 'b/old');

    expect(await files.readText('b/old')).toBe('new');
  });

  it('sums the sizes below a directory', async () => {
    await files.writeText('a/one', '1');
    await files.writeText('a/b/two', '22');

    expect(await files.getSizeBytes('a')).toBe(3);
  });

  it('does not reject for a missing path', async () => {
    expect(await files.getSizeBytes('missing')).toBeNull();
    expect(await files.listDirectory('missing')).toEqual([]);
    await expect(files.deletePath('missing')).resolves.toBeUndefined();
  });

  it("excludes a song's results, but not its source, from the iOS backup", async () => {
    await files.writeText(getSourcePath('id', 'mp3'), 'source');
    await files.writeText(getStemPath('id', 'bass'), 'stem');

    expect(backupExclusions.get(`${rootDirectory}/songs/id`)).toBe(false);
    expect(backupExclusions.get(`${rootDirectory}/songs/id/results`)).toBe(
      true,
    );
  });

  it.each([
    [200, 1000, 1000],
    [404, -1, null],
  ])(
    'resolves a download with status %d and native length %d',
    async (statusCode, nativeLength, contentLength) => {
      const { download, response } = await startDownload();

      download.options.begin?.({
        jobId: 0,
        headers: {},
        statusCode,
        contentLength: nativeLength,
      });
      download.resolve({ statusCode });

      expect(await response).toEqual({ statusCode, contentLength });
    },
  );

  it('rejects a download that iOS only reports as resumable', async () => {
    const { download, response } = await startDownload();

    download.options.resumable?.({ jobId: 0 });

    await expect(response).rejects.toThrow('stopped');
  });

  it('stops the native download on abort', async () => {
    const { controller, download, response } = await startDownload();

    controller.abort();

    await expect(response).rejects.toThrow('stopped');
    expect(download.isStopped).toBe(true);
  });
});

describe('isDiskFullError', () => {
  it.each([
    ['EUNSPECIFIED', 'write failed: ENOSPC (No space left on device)', true],
    ['NSCocoaErrorDomain:640', 'Das Volume ist voll.', true],
    ['NSURLErrorDomain:-1009', 'The connection appears to be offline.', false],
  ])(
    'classifies code %s with message "%s" as %s',
    (code, message, expected) => {
      expect(isDiskFullError({ code, message })).toBe(expected);
    },
  );
});
