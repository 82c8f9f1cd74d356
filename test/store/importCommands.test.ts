import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { MAX_SOURCE_BYTES } from '../../model/importRules';
import { createWavHeader } from '../../model/wavHeader';
import {
  discardImportSelection,
  importSong,
  pickSourceFile,
} from '../../store/import/importCommands';
import type { AcceptedSelection } from '../../store/import/importSelectionSlice';
import { loadStore } from '../../store/loadStore';
import { selectSongs } from '../../store/songs/songsSlice';
import { createFakeServices } from '../fakes/createFakeServices';
import { createRepeatingWav } from '../fakes/sampleSong/createSampleSong';
import { createSilentMp3, FLAC_CONTENT } from '../support/libraryFixtures';
import { listDocumentPaths } from '../support/startWorkflow';

const NativeNumber = Number;
const MP3_CONTENT = createSilentMp3(2400);

async function pickFile(
  name: string | null,
  content: Uint8Array,
  services = createFakeServices(),
) {
  const store = await loadStore(services);
  services.filePicker.nextFile = { name, content };
  await store.dispatch(pickSourceFile());
  return { services, store, selection: store.getState().importSelection };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  globalThis.Number = NativeNumber;
});

describe('pickSourceFile', () => {
  it.each([
    'SONG.MP3',
    'Café 🎸.mp3',
    '100% #1.mp3',
    'a.b.c.mp3',
    'No extension',
    'Take 1.2',
    null,
  ])('accepts the file name %s', async name => {
    const { selection } = await pickFile(name, MP3_CONTENT);

    expect(selection).toMatchObject({
      source: { sourceFormat: 'mp3', durationMs: 2400, sizeBytes: 9600 },
    });
  });

  it('takes the format from the content, not the extension', async () => {
    const wavContent = createRepeatingWav(new Float32Array(8), 1000, 8000);

    const { selection } = await pickFile('song.mp3', wavContent);

    expect(selection).toMatchObject({ source: { sourceFormat: 'wav' } });
  });

  it('reads the duration of an AIFF file although Hermes converts a 64-bit BigInt as signed', async () => {
    const chunks = [
      'FORM\0\0\0\x2aAIFF',
      'NAME\0\0\0\x03abc\0',
      'COMM\0\0\0\x12',
    ];
    // Mono, 66,150 frames, 16 bits, 44.1 kHz.
    const commonFields = Buffer.from(
      '0001000102660010400eac44000000000000',
      'hex',
    );
    globalThis.Number = new Proxy(NativeNumber, {
      apply: (convert, _this, [value]) =>
        convert(typeof value === 'bigint' ? BigInt.asIntN(64, value) : value),
    });

    const { selection } = await pickFile(
      'song.aif',
      Buffer.concat([Buffer.from(chunks.join('')), commonFields]),
    );

    expect(selection).toMatchObject({
      source: { sourceFormat: 'aiff', durationMs: 1500 },
    });
  });

  it.each([
    ['of exactly 15 minutes', createSilentMp3(900_000)],
    ['that starts in the middle of a frame', MP3_CONTENT.subarray(2)],
  ])('accepts an MP3 %s', async (_description, content) => {
    const { selection } = await pickFile('song.mp3', content);

    expect(selection?.status).toBe('accepted');
  });

  it.each([
    ['song.flac', 'unsupported_format', FLAC_CONTENT],
    ['flac.mp3', 'unsupported_format', FLAC_CONTENT],
    ['notes.pdf', 'unsupported_format', Buffer.from('%PDF-1.7')],
    ['empty.mp3', 'corrupt_file', Buffer.alloc(0)],
    ['text.mp3', 'corrupt_file', Buffer.alloc(5000, 'Not audio. ')],
    ['text.m4a', 'corrupt_file', Buffer.alloc(5000, 'Not audio. ')],
    [
      'header.wav',
      'corrupt_file',
      createWavHeader({ sampleRate: 8000, channelCount: 2, frameCount: 8000 }),
    ],
    ['long.mp3', 'duration_exceeded', createSilentMp3(901_000)],
    ['large.wav', 'file_too_large', Buffer.alloc(MAX_SOURCE_BYTES + 1)],
  ])('rejects %s as %s and keeps no copy', async (name, code, content) => {
    const { services, selection } = await pickFile(name, content);

    expect(selection).toMatchObject({ status: 'rejected', code });
    expect(listDocumentPaths(services)).toEqual([]);
  });

  it('reports a full disk while copying', async () => {
    const services = createFakeServices();
    services.documentFiles.isFull = true;

    const { selection } = await pickFile('song.mp3', MP3_CONTENT, services);

    expect(selection).toMatchObject({ code: 'storage_full' });
  });

  it('keeps the previous selection when the picker is cancelled', async () => {
    const { services, store, selection } = await pickFile(
      'song.mp3',
      MP3_CONTENT,
    );
    services.filePicker.nextFile = null;

    await store.dispatch(pickSourceFile());

    expect(store.getState().importSelection).toBe(selection);
  });

  it('deletes the copy of the previous selection', async () => {
    const { services, store } = await pickFile('song.mp3', MP3_CONTENT);

    await store.dispatch(pickSourceFile());

    expect(listDocumentPaths(services)).toEqual([
      store.getState().importSelection?.path,
    ]);
  });

  it('leaves nothing of a selection that is discarded while it is read', async () => {
    const { services, store } = await pickFile('song.mp3', MP3_CONTENT);

    await store.dispatch(
      pickSourceFile(() => store.dispatch(discardImportSelection())),
    );

    expect(store.getState().importSelection).toBeNull();
    expect(listDocumentPaths(services)).toEqual([]);
  });
});

describe('importSong', () => {
  it('has stored the song and its source when it resolves', async () => {
    const { services, store, selection } = await pickFile(
      '100% #1.mp3',
      MP3_CONTENT,
    );

    await store.dispatch(
      importSong(selection as AcceptedSelection, ' Paper Moons '),
    );

    const [song] = selectSongs((await loadStore(services)).getState());
    expect(song).toMatchObject({
      title: 'Paper Moons',
      sourceFileName: '100% #1.mp3',
      status: 'pending',
    });
    expect(listDocumentPaths(services)).toEqual([
      `songs/${song.id}/source.mp3`,
    ]);
  });
});

describe('files from public test suites', () => {
  if (process.env.AUDIO_DIRECTORY === undefined) {
    it.todo('skipped: AUDIO_DIRECTORY is not set');
    return;
  }
  const directory = join(process.env.AUDIO_DIRECTORY, 'formats');
  const names = readdirSync(directory).filter(name => name !== 'manifest.tsv');

  it.each(names)('accepts %s', async name => {
    const sourceFormat = extname(name).slice(1).replace(/aif$/, 'aiff');

    const { selection } = await pickFile(
      name,
      readFileSync(join(directory, name)),
    );

    expect(selection).toMatchObject({ source: { sourceFormat } });
  });
});
