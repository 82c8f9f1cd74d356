import { fireEventAsync, screen } from '@testing-library/react-native';
import { getAnalysisPath } from '../../../model/songPaths';
import { pressControl, renderChordsScreen } from '../../support/chordsScreen';
import { renderApp } from '../../support/renderApp';

/** Returns the function that restores the file. */
async function renderWithMissingAnalysis() {
  const { documentFiles } = await renderApp({ songs: [{}] });
  const path = getAnalysisPath('song-1');
  const content = await documentFiles.readText(path);
  await documentFiles.deletePath(path);
  await fireEventAsync.press(screen.getByText('Harbour Lights'));
  await pressControl('Chords');
  return () => documentFiles.writeText(path, content);
}

beforeEach(() => jest.useFakeTimers());

describe('Chords screen', () => {
  it('explains a song without chords', async () => {
    await renderChordsScreen([]);

    expect(screen.getByText('No chords detected')).toBeOnTheScreen();
  });

  it('reports a missing analysis file', async () => {
    await renderWithMissingAnalysis();

    expect(
      await screen.findByText("Couldn't read the chords"),
    ).toBeOnTheScreen();
  });

  it('reads the analysis file again on request', async () => {
    const restoreFile = await renderWithMissingAnalysis();
    await restoreFile();

    await pressControl('Try again');

    expect(
      await screen.findByLabelText(/^Now: A minor seventh at/),
    ).toBeOnTheScreen();
  });
});
