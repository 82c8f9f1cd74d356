import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { STEM_LABELS } from '../../../model/stem';
import {
  createFakeServices,
  type FakeServices,
} from '../../fakes/createFakeServices';
import { createSilentMp3, FLAC_CONTENT } from '../../support/libraryFixtures';
import { pressButton } from '../../support/libraryScreen';
import { renderApp } from '../../support/renderApp';
import { listDocumentPaths } from '../../support/startWorkflow';

const MP3_FILE = { name: 'Paper Moons.mp3', content: createSilentMp3(240_000) };
const OFFLINE_TEXT = 'Connect to the internet to split songs';

let services: FakeServices;

async function pickFile(file = MP3_FILE) {
  services.filePicker.nextFile = file;
  await renderApp({}, services);
  await pressButton('Import');
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});
afterEach(() => jest.useRealTimers());

describe('Import', () => {
  it('acceptance check 2: takes a 4-minute MP3 through Uploading, Processing and Ready to six stems', async () => {
    const { createJob } = services.jobsApi;
    services.jobsApi.createJob = (...args) =>
      new Promise(resolve =>
        setTimeout(() => resolve(createJob(...args)), 5000),
      );
    await pickFile();

    await pressButton('Split song');

    expect(await screen.findByText('Uploading')).toBeOnTheScreen();
    expect(await screen.findByText('Processing 41%')).toBeOnTheScreen();
    expect(await screen.findByText('Ready')).toBeOnTheScreen();
    await userEvent.press(screen.getByText('Paper Moons'));
    for (const label of Object.values(STEM_LABELS)) {
      expect(await screen.findByText(label)).toBeOnTheScreen();
    }
  });

  it('acceptance check 3: rejects a FLAC file and adds nothing', async () => {
    await pickFile({ name: 'Paper Moons.flac', content: FLAC_CONTENT });

    expect(await screen.findByText('Unsupported format')).toBeOnTheScreen();
    await pressButton('Close');
    expect(screen.getByText('Import a song to start')).toBeOnTheScreen();
    expect(listDocumentPaths(services)).toEqual([]);
  });

  it('stays in the Library when the picker is cancelled', async () => {
    await renderApp({}, services);

    await pressButton('Import');

    expect(screen.queryByLabelText('Close')).toBeNull();
  });

  it('adds the song under the typed title', async () => {
    await pickFile();

    fireEvent.changeText(await screen.findByLabelText('Title'), 'Live take');
    await pressButton('Split song');

    expect(await screen.findByLabelText(/^Live take, /)).toBeOnTheScreen();
  });

  it('refuses an empty title', async () => {
    await pickFile();

    fireEvent.changeText(await screen.findByLabelText('Title'), '');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Split song')).toBeDisabled();
  });

  it('keeps a typed title when another file is chosen', async () => {
    await pickFile();
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Live take');

    await pressButton('Change file');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      'Live take',
    );
  });

  it('asks before it discards a typed title, then deletes the copy', async () => {
    await pickFile();
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Live take');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('Import a song to start')).toBeOnTheScreen();
    expect(listDocumentPaths(services)).toEqual([]);
  });

  it('blocks the split while free space is under twice the size of the stems', async () => {
    services.device.freeBytes = 500e6;

    await pickFile();

    expect(await screen.findByText(/^Free up 53 MB/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Split song')).toBeDisabled();
  });

  it('allows the split when the user returns with more free space', async () => {
    services.device.freeBytes = 500e6;
    await pickFile();
    await screen.findByText('Not enough storage');
    await act(async () => services.foregroundMonitor.setValue(false));

    services.device.freeBytes = 600e6;
    await act(async () => services.foregroundMonitor.setValue(true));

    expect(screen.getByLabelText('Split song')).toBeEnabled();
  });

  it('saves the song as Pending while offline', async () => {
    services.onlineMonitor.setValue(false);
    await pickFile();
    expect(await screen.findByText(OFFLINE_TEXT)).toBeOnTheScreen();

    await pressButton('Split song');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('keeps the form when the song cannot be saved', async () => {
    jest
      .spyOn(services.documentFiles, 'moveFile')
      .mockRejectedValue(new Error('EIO'));
    await pickFile();

    await pressButton('Split song');

    expect(
      await screen.findByText('Couldn’t save this song'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Split song')).toBeEnabled();
  });
});
