import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createPhoneFilePicker } from '../../services/phone/filePicker';
import {
  createPhoneFileStore,
  type PhoneFileStore,
} from '../../services/phone/fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => require('../fakes/nativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const pickMock = pick as jest.Mock;
const keepLocalCopyMock = keepLocalCopy as jest.Mock;
let rootDirectory: string;
let files: PhoneFileStore;

const pickFile = () =>
  createPhoneFilePicker(files).pickAudioFile('imports/copy');

beforeEach(() => {
  rootDirectory = mkdtempSync(`${tmpdir()}/sixstem café `);
  files = createPhoneFileStore(`${rootDirectory}/documents`);
  pickMock.mockResolvedValue([{ uri: 'content://1', name: '100% #1.mp3' }]);
  keepLocalCopyMock.mockImplementation(async ({ files: [{ fileName }] }) => {
    const directory = `${rootDirectory}/caches/unique`;
    mkdirSync(directory, { recursive: true });
    writeFileSync(`${directory}/${fileName}`, 'audio');
    return [
      {
        status: 'success',
        localUri: encodeURI(`file://${directory}/${fileName}`),
      },
    ];
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(rootDirectory, { recursive: true });
});

describe('phone FilePicker', () => {
  it('moves the local copy, whose URI is percent-encoded, to the destination', async () => {
    expect(await pickFile()).toEqual({ name: '100% #1.mp3' });
    expect(await files.readText('imports/copy')).toBe('audio');
  });

  it('deletes the directory of the local copy', async () => {
    await pickFile();

    expect(readdirSync(`${rootDirectory}/caches`)).toEqual([]);
  });

  it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'resolves with null on %s',
    async code => {
      pickMock.mockRejectedValue({ code });

      expect(await pickFile()).toBeNull();
    },
  );

  it('rejects when keepLocalCopy resolves with an error', async () => {
    keepLocalCopyMock.mockResolvedValue([
      { status: 'error', copyError: 'ENOSPC' },
    ]);

    await expect(pickFile()).rejects.toThrow('ENOSPC');
  });

  it.each([
    'audio/mp4',
    'audio/x-m4a',
    'audio/x-aiff',
    'application/octet-stream',
  ])('offers a file that an Android provider reports as %s', async mimeType => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pickMock.mockImplementation(async ({ type }: { type: string[] }) =>
      type.some(pattern => mimeType.startsWith(pattern.replace('*', '')))
        ? [{ uri: 'content://1', name: null }]
        : Promise.reject({ code: 'OPERATION_CANCELED' }),
    );

    expect(await pickFile()).toEqual({ name: null });
  });
});
