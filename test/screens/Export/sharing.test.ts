import { act, screen, waitFor } from '@testing-library/react-native';
import { parseBuffer } from 'music-metadata';
import { EXPORTS_DIRECTORY } from '../../../model/exportPaths';
import { getStemPath } from '../../../model/songPaths';
import type { FakeServices } from '../../fakes/createFakeServices';
import { renderAppWithOpenSong } from '../../support/renderApp';
import { openExportScreen, pressControl } from './openExportScreen';

async function waitForSharedFiles({ shareSheet }: FakeServices) {
  await waitFor(() => expect(shareSheet.sheets).toHaveLength(1));
  return shareSheet.sheets[0];
}

async function waitForExportDeletion({ cacheFiles }: FakeServices) {
  await waitFor(async () =>
    expect(await cacheFiles.getSizeBytes(EXPORTS_DIRECTORY)).toBeNull(),
  );
}

/** Starts an export whose MIDI file is written and whose audio files stop at 50%. */
async function startBlockedExport() {
  const services = await openExportScreen();
  services.encoder.isBlocked = true;
  await pressControl('checkbox', 'MIDI file');
  await pressControl('button', 'Export');
  await screen.findByText('50%');
  return services;
}

describe('an export', () => {
  it('acceptance check 10: offers vocals and drums as two 192 kbps files in the share sheet', async () => {
    const services = await openExportScreen();
    await pressControl('button', 'Select none');
    await pressControl('checkbox', 'Vocals');
    await pressControl('checkbox', 'Drums');
    await pressControl('radio', 'MP3 192');

    await pressControl('button', 'Export');

    const files = await waitForSharedFiles(services);
    const summaries = files.map(async ({ name, content }) => {
      const { format } = await parseBuffer(content, 'audio/mpeg');
      return [name, format.bitrate];
    });
    expect(await Promise.all(summaries)).toEqual([
      ['Harbour Lights - Vocals (96 BPM, Am).mp3', 192_000],
      ['Harbour Lights - Drums (96 BPM, Am).mp3', 192_000],
    ]);
  });

  it('offers a karaoke file five taps after the library', async () => {
    const services = await renderAppWithOpenSong({
      song: { durationMs: 10_000 },
    });

    await pressControl('button', /Full mix/);
    await pressControl('radio', /Karaoke/);
    await pressControl('button', 'Export');
    await pressControl('button', 'Export');

    const files = await waitForSharedFiles(services);
    expect(files.map(({ name }) => name)).toEqual([
      'Harbour Lights - Karaoke (96 BPM, Am).wav',
    ]);
  });

  it('works offline', async () => {
    const services = await openExportScreen();
    act(() => services.onlineMonitor.setValue(false));

    await pressControl('button', 'Export');

    expect(await waitForSharedFiles(services)).toHaveLength(6);
  });

  it('can be shared again without rendering', async () => {
    const services = await openExportScreen();
    await pressControl('button', 'Export');
    await waitForSharedFiles(services);
    services.encoder.isBlocked = true;

    await pressControl('button', 'Share');

    await waitFor(() => expect(services.shareSheet.sheets).toHaveLength(2));
  });

  it('is rendered again after the selection changes', async () => {
    const services = await openExportScreen();
    await pressControl('button', 'Export');
    await waitForSharedFiles(services);
    await pressControl('checkbox', 'Other');

    await pressControl('button', 'Export');

    await waitFor(() => expect(services.shareSheet.sheets[1]).toHaveLength(5));
  });

  it('opens no sheet when it finishes in the background', async () => {
    const services = await openExportScreen();
    await act(async () => services.foregroundMonitor.setValue(false));

    await pressControl('button', 'Export');

    expect(await screen.findByText('6 files ready')).toBeOnTheScreen();
    expect(services.shareSheet.sheets).toEqual([]);
  });
});

describe('a running export', () => {
  it('shows its progress', async () => {
    await startBlockedExport();
    expect(
      screen.getByRole('progressbar', { name: 'Export progress' }),
    ).toHaveAccessibilityValue({ now: 50 });
  });

  it.each(['Cancel', 'Close'])(
    'deletes its files and shares none after %s',
    async label => {
      const services = await startBlockedExport();

      await pressControl('button', label);

      await waitForExportDeletion(services);
      expect(services.shareSheet.sheets).toEqual([]);
    },
  );

  it('can be restarted after Cancel', async () => {
    const services = await startBlockedExport();
    await pressControl('button', 'Cancel');
    services.encoder.isBlocked = false;

    await pressControl('button', 'Export');

    expect(await waitForSharedFiles(services)).toHaveLength(7);
  });
});

describe('a failed export', () => {
  it('reports a missing stem', async () => {
    const services = await openExportScreen();
    await services.documentFiles.deletePath(getStemPath('song-1', 'bass'));

    await pressControl('button', 'Export');

    expect(
      await screen.findByText('A stem could not be read'),
    ).toBeOnTheScreen();
  });

  it('succeeds on Retry after a full disk', async () => {
    const services = await openExportScreen();
    services.cacheFiles.isFull = true;
    await pressControl('button', 'Export');
    await screen.findByText('Your phone ran out of space');
    services.cacheFiles.isFull = false;

    await pressControl('button', 'Retry');

    expect(await waitForSharedFiles(services)).toHaveLength(6);
  });

  it('reuses its files on Retry when only the share sheet failed', async () => {
    const services = await openExportScreen();
    services.shareSheet.error = new Error('No activity found');
    await pressControl('button', 'Export');
    await screen.findByText('The files could not be shared');
    services.shareSheet.error = null;
    services.encoder.isBlocked = true;

    await pressControl('button', 'Retry');

    expect(await waitForSharedFiles(services)).toHaveLength(6);
  });
});
