import { act, screen } from '@testing-library/react-native';
import { getExportDirectory } from '../../../model/exportPaths';
import { DEFAULT_MIX, type MixState } from '../../../model/mix';
import { STEM_KINDS, STEM_LABELS } from '../../../model/stem';
import { describeMix } from '../../../screens/Export/exportText';
import { createFakeServices } from '../../fakes/createFakeServices';
import { openExportScreen, pressControl } from './openExportScreen';

function getCheckedLabels() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(checkbox => checkbox.props.accessibilityLabel);
}

function createServicesWithFreeBytes(freeBytes: number) {
  const services = createFakeServices();
  services.device.freeBytes = freeBytes;
  return services;
}

describe('the export selection', () => {
  it('starts with every stem for an unchanged mix', async () => {
    await openExportScreen();
    expect(getCheckedLabels()).toEqual(Object.values(STEM_LABELS));
  });

  it('starts with the current mix for a changed mix', async () => {
    await openExportScreen({ mix: { mutes: ['guitar'] } });
    expect(getCheckedLabels()).toEqual(['Current mix']);
  });

  it('starts with the format of the setting', async () => {
    await openExportScreen({}, { defaultFormat: 'mp3_320' });
    expect(screen.getByRole('radio', { name: 'MP3 320' })).toBeChecked();
  });

  it('keeps the mix when all stems are added', async () => {
    await openExportScreen({ mix: { mutes: ['guitar'] } });

    await pressControl('button', 'Select all');

    expect(getCheckedLabels()).toEqual([
      'Current mix',
      ...Object.values(STEM_LABELS),
    ]);
  });

  it('disables Export when it is empty', async () => {
    await openExportScreen();

    await pressControl('button', 'Select none');

    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  it('shows its file count and estimated size', async () => {
    await openExportScreen();

    await pressControl('checkbox', 'Piano');

    expect(screen.getByText('5 files · about 1.6 MB')).toBeOnTheScreen();
  });

  it('shows the size of a MIDI file alone', async () => {
    await openExportScreen();
    await pressControl('button', 'Select none');

    await pressControl('checkbox', 'MIDI file');

    expect(await screen.findByText('1 file · about 0.2 KB')).toBeOnTheScreen();
  });

  it('marks a silent stem', async () => {
    await openExportScreen({ silentStems: ['piano'] });
    expect(screen.getByRole('checkbox', { name: 'Piano' })).toHaveTextContent(
      /Not in this song/,
    );
  });

  it('does not offer a silent mix', async () => {
    await openExportScreen({ mix: { mutes: [...STEM_KINDS] } });
    expect(screen.queryByRole('checkbox', { name: 'Current mix' })).toBeNull();
  });

  it('explains that the click track and MIDI file need a tempo', async () => {
    await openExportScreen({ song: { bpm: null } });
    expect(screen.queryByRole('checkbox', { name: /Click|MIDI/ })).toBeNull();
    expect(screen.getAllByText('Tempo not detected')).toHaveLength(2);
  });

  it('explains a MIDI file without chords', async () => {
    await openExportScreen({ analysis: { chords: [] } });
    expect(
      await screen.findByText('Tempo map only. No chords detected.'),
    ).toBeOnTheScreen();
  });
});

describe('low storage', () => {
  it('disables Export and shows the missing space', async () => {
    await openExportScreen({}, {}, createServicesWithFreeBytes(1e6));

    expect(await screen.findByText(/^Free up 920 KB/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  it('is measured again when the app returns to the foreground', async () => {
    const services = createServicesWithFreeBytes(1e6);
    await openExportScreen({}, {}, services);
    await act(async () => services.foregroundMonitor.setValue(false));
    services.device.freeBytes = 1e9;

    await act(async () => services.foregroundMonitor.setValue(true));

    expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
  });

  it('does not count the space of earlier exports as used', async () => {
    const services = createServicesWithFreeBytes(1e6);
    await services.cacheFiles.writeBytes(
      `${getExportDirectory(
        { id: 'job-0', songId: 'song-1' },
        Date.now(),
      )}/Bass.wav`,
      new Uint8Array(1e6),
    );

    await openExportScreen({}, {}, services);

    expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
  });
});

describe('describeMix', () => {
  it.each<[Partial<MixState>, string]>([
    [{}, 'The whole song'],
    [{ stemVolumes: { ...DEFAULT_MIX.stemVolumes, bass: 40 } }, 'Your levels'],
    [
      { mutes: ['piano', 'vocals', 'bass'] },
      'Your levels, with vocals, bass and piano muted',
    ],
    [{ solo: 'vocals' }, 'Only vocals'],
    [
      { masterVolume: 80, speed: 0.5 },
      'The whole song · 80% volume · original speed',
    ],
  ])('describes %j as "%s"', (changes, expectedText) => {
    expect(describeMix({ ...DEFAULT_MIX, ...changes })).toBe(expectedText);
  });
});
