import { act, screen } from '@testing-library/react-native';
import type { MixState } from '../../../model/mix';
import { SEEK_CHUNK_MS } from '../../../playback/cuePosition';
import * as chordLabels from '../../../screens/Chords/Timeline/ChordLabels';
import { createChordEvents } from '../../support/chordFixtures';
import {
  getHighlightedName,
  pressControl,
  renderChordsScreen,
} from '../../support/chordsScreen';
import {
  advanceTime,
  createPhoneLikeServices,
} from '../../support/renderPlayback';

const SYMBOLS = 'C G Am F';
const NAMES = ['C major', 'G major', 'A minor', 'F major'];
/** Not a multiple of 100 ms, to which the players' seeks are rounded. */
const CHORD_DURATION_MS = 430;
const TIME_STEP_MS = 20;
const MAX_LAG_MS = 100;
const TIMEOUT_MS = 10_000;

async function startPlayback(mix: Partial<MixState>, symbols = SYMBOLS) {
  const services = createPhoneLikeServices('android');
  const chords = createChordEvents(symbols, CHORD_DURATION_MS);
  await renderChordsScreen(chords, { mix }, {}, services);
  await pressControl('Play');
  const timeline = screen.getByTestId('chord-timeline');

  /**
   * Plays until the highlight has changed changeCount times. Returns the highlighted chords and
   * the longest time for which another chord was heard. After a jump to targetMs, the audio
   * starts up to one seek chunk early while the target is already highlighted; that is not lag.
   */
  return async function recordHighlights(changeCount: number, targetMs = 0) {
    const names = [getHighlightedName(timeline)];
    const deadlineMs = Date.now() + TIMEOUT_MS;
    let lagMs = 0;
    let maxLagMs = 0;
    while (
      (names.length <= changeCount || lagMs > 0) &&
      Date.now() < deadlineMs
    ) {
      await act(async () => jest.advanceTimersByTime(TIME_STEP_MS));
      const { positionMs, isPlaying } =
        services.audioPlayers.getPlayer('guitar');
      const name = getHighlightedName(timeline);
      const isPreRoll =
        positionMs < targetMs && targetMs - positionMs < SEEK_CHUNK_MS;
      const heardMs = isPreRoll ? targetMs : positionMs;
      const heardName = NAMES[Math.floor(heardMs / CHORD_DURATION_MS)];
      lagMs = isPlaying && name !== heardName ? lagMs + TIME_STEP_MS : 0;
      maxLagMs = Math.max(maxLagMs, lagMs);
      if (name !== names[names.length - 1]) {
        names.push(name);
      }
    }
    return { names, maxLagMs };
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe.each([0.5, 1, 1.5])('at speed %d', speed => {
  it('acceptance check 9: the highlight changes within 100 ms of each chord start', async () => {
    const recordHighlights = await startPlayback({ speed });

    const { names, maxLagMs } = await recordHighlights(3);

    expect(names).toEqual(NAMES);
    expect(maxLagMs).toBeLessThanOrEqual(MAX_LAG_MS);
  });

  it('acceptance check 9: the highlight stays in time after a seek', async () => {
    const recordHighlights = await startPlayback({ speed });
    await advanceTime(300);

    await pressControl(/^A minor at/);

    const { names, maxLagMs } = await recordHighlights(
      1,
      2 * CHORD_DURATION_MS,
    );
    expect(names).toEqual(['A minor', 'F major']);
    expect(maxLagMs).toBeLessThanOrEqual(MAX_LAG_MS);
  });

  it('acceptance check 9: the highlight stays in time across a loop jump', async () => {
    const recordHighlights = await startPlayback({
      speed,
      positionMs: CHORD_DURATION_MS,
      loopOn: true,
      loopStartMs: CHORD_DURATION_MS,
      loopEndMs: 3 * CHORD_DURATION_MS,
    });

    const { names, maxLagMs } = await recordHighlights(3, CHORD_DURATION_MS);

    expect(names).toEqual(['G major', 'A minor', 'G major', 'A minor']);
    expect(maxLagMs).toBeLessThanOrEqual(MAX_LAG_MS);
  });
});

it('acceptance check 9: switching to piano shows piano diagrams', async () => {
  await startPlayback({});

  await pressControl('Piano');

  expect(
    screen.getByLabelText('A minor at 0:00. Piano keys: A, C, E'),
  ).toBeOnTheScreen();
  expect(
    screen.getAllByTestId('piano-diagram', { includeHiddenElements: true })
      .length,
  ).toBeGreaterThanOrEqual(NAMES.length);
  expect(
    screen.queryByTestId('guitar-diagram', { includeHiddenElements: true }),
  ).toBeNull();
});

it.each([50, 1000])(
  'renders two of %d rows for a chord change and none between changes',
  async chordCount => {
    const renderLabels = jest.spyOn(chordLabels, 'ChordLabels');
    const recordHighlights = await startPlayback(
      {},
      'C G '.repeat(chordCount / 2).trim(),
    );
    renderLabels.mockClear();

    await recordHighlights(1);

    expect(renderLabels.mock.calls.map(([{ chord }]) => chord.startMs)).toEqual(
      [0, CHORD_DURATION_MS],
    );
  },
);
