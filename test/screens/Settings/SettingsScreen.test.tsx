import { act, fireEvent, screen } from '@testing-library/react-native';
import { loadStore } from '../../../store/loadStore';
import {
  createFakeServices,
  type FakeServices,
} from '../../fakes/createFakeServices';
import type { LibrarySeed } from '../../fakes/seedLibrary';
import { createEntrySeed } from '../../support/libraryFixtures';
import { pressButton } from '../../support/libraryScreen';
import { renderApp } from '../../support/renderApp';

let services: FakeServices;

async function openSettings(settings: LibrarySeed['settings'] = {}) {
  await services.documentFiles.writeBytes(
    'songs/song-1/source.wav',
    new Uint8Array(2e6),
  );
  await renderApp({ songs: [createEntrySeed({})], settings }, services);
  await pressButton('Settings');
}

async function typeServerAddress(address: string) {
  await pressButton(/^Server,/);
  fireEvent.changeText(screen.getByLabelText('Address'), address);
}

async function readStoredSettings() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return (await loadStore(services)).getState().settings;
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});
afterEach(() => jest.useRealTimers());

describe('Settings', () => {
  it.each([
    ['Piano', { defaultInstrument: 'piano' }],
    ['MP3 192', { defaultFormat: 'mp3_192' }],
    ['Light', { appearance: 'light' }],
    ['Anonymous diagnostics', { diagnosticsOn: true }],
  ])('stores the choice %s', async (label, expectedSettings) => {
    await openSettings();

    await pressButton(label);

    expect(await readStoredSettings()).toMatchObject(expectedSettings);
  });

  it('shows the storage used by songs and their cached files', async () => {
    await services.cacheFiles.writeBytes(
      'exports/song-1/mix.wav',
      new Uint8Array(5e5),
    );

    await openSettings();

    expect(await screen.findByText('2.5 MB')).toBeOnTheScreen();
    expect(screen.getByText('1 song · 20 GB free')).toBeOnTheScreen();
  });

  it('deletes all songs after confirmation', async () => {
    await openSettings();

    await pressButton('Delete all songs');
    await pressButton('Delete everything');

    expect(await screen.findByText('0 KB')).toBeOnTheScreen();
    expect(screen.getByText(/^0 songs/)).toBeOnTheScreen();
  });
});

describe('server address', () => {
  it('stores a new address', async () => {
    await openSettings();
    await typeServerAddress('band.example.org/');

    await pressButton('Save');

    expect((await readStoredSettings()).serverUrl).toBe(
      'https://band.example.org',
    );
  });

  it('returns to the default address', async () => {
    await openSettings({ serverUrl: 'https://band.example.org' });
    await pressButton(/^Server,/);

    await pressButton('Use the default address');
    await pressButton('Save');

    expect((await readStoredSettings()).serverUrl).toBeNull();
  });

  it('refuses HTTP in a release build', async () => {
    await openSettings();
    await typeServerAddress('http://band.example.org');

    await pressButton('Save');

    expect(screen.getByText(/must start with https/)).toBeOnTheScreen();
    expect((await readStoredSettings()).serverUrl).toBeNull();
  });

  it.each([
    ['hang', 'Checking'],
    ['refuse', 'Unreachable'],
  ] as const)('reports the fault %s as %s', async (fault, expectedText) => {
    await openSettings();
    await typeServerAddress('band.example.org');
    services.jobsApi.faults.getHealth = fault;

    await pressButton('Check connection');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [true, 'Connected'],
    [false, 'Not ready'],
  ])(
    'shows a server whose models are loaded: %s as %s',
    async (hasModels, expectedText) => {
      services.jobsApi.health.models = hasModels;

      await openSettings();

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});
