import { waitFor } from '@testing-library/react-native';
import { getStemPath } from '../../../model/songPaths';
import { WAV_HEADER_BYTES } from '../../../model/wavHeader';
import { pressControl } from '../../support/playerScreen';
import { renderApp } from '../../support/renderApp';

it('opens the share sheet with a karaoke file five taps from the library', async () => {
  const { shareSheet, documentFiles } = await renderApp({
    songs: [{ silentStems: ['drums', 'bass', 'guitar', 'other'] }],
  });

  await pressControl('button', /^Harbour Lights/);
  await pressControl('button', 'Mix: Full mix');
  await pressControl('radio', 'Karaoke');
  await pressControl('button', 'Export');
  await pressControl('button', 'Export');

  await waitFor(() => expect(shareSheet.sheets.flat()).toHaveLength(1));
  const [[karaokeFile]] = shareSheet.sheets;
  const pianoSamples = await documentFiles.readBytes(
    getStemPath('song-1', 'piano'),
    WAV_HEADER_BYTES,
    Infinity,
  );
  expect(
    Buffer.compare(
      karaokeFile.content.subarray(WAV_HEADER_BYTES),
      pianoSamples,
    ),
  ).toBe(0);
});
