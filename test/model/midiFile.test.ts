import { type MidiEvent, parseMidi } from 'midi-file';
import { type BeatGrid, createBeatGrid } from '../../model/beatGrid';
import type { TimedChord } from '../../model/chords/corrections';
import { createMidiFile } from '../../model/midiFile';

/** A 120 BPM grid. */
function createSteadyGrid(
  beatOffsetMs: number,
  downbeatTimesMs: number[] = [],
) {
  const song = { bpm: 120, beatOffsetMs, durationMs: 20_000 };
  return createBeatGrid(song, { beatTimesMs: [], downbeatTimesMs }, 'steady');
}

function createFollowingGrid(beatTimesMs: number[]) {
  const song = { bpm: 120, beatOffsetMs: 0, durationMs: 20_000 };
  return createBeatGrid(song, { beatTimesMs, downbeatTimesMs: [] }, 'follow');
}

/** Parses the file and returns its events of one type, each with its position in beats. */
function readEvents<Type extends MidiEvent['type']>(
  file: Uint8Array,
  type: Type,
) {
  const { header, tracks } = parseMidi(file);
  const events = tracks.flatMap(track => {
    let tick = 0;
    return track.map(event => {
      tick += event.deltaTime;
      return { ...event, beat: tick / header.ticksPerBeat! };
    });
  });
  return events.filter(
    (event): event is Extract<typeof event, { type: Type }> =>
      event.type === type,
  );
}

/** Returns the times at which a sequencer plays the file's first beatCount beats. */
function readBeatTimesMs(grid: BeatGrid, beatCount: number) {
  const tempos = readEvents(createMidiFile(grid, []), 'setTempo');
  const timesMs = [0];
  for (let index = 0; index < beatCount - 1; index++) {
    const tempo = tempos.findLast(({ beat }) => beat <= index)!;
    timesMs.push(timesMs[index] + tempo.microsecondsPerBeat / 1000);
  }
  return timesMs;
}

function readTimeSignatures(grid: BeatGrid) {
  return readEvents(createMidiFile(grid, []), 'timeSignature').map(
    ({ numerator, denominator, beat }) =>
      `${numerator}/${denominator} at ${beat}`,
  );
}

describe('the tempo map', () => {
  it('has one tempo for a steady song that starts on a beat', () => {
    const file = createMidiFile(createSteadyGrid(0), []);
    expect(readEvents(file, 'setTempo')).toMatchObject([
      { beat: 0, microsecondsPerBeat: 500_000 },
    ]);
  });

  it('fills the time before the first beat with lead-in beats', () => {
    expect(readBeatTimesMs(createSteadyGrid(1200), 5)).toEqual([
      0, 600, 1200, 1700, 2200,
    ]);
  });

  it('adds a very short lead-in to the first beat', () => {
    expect(readBeatTimesMs(createSteadyGrid(20), 3)).toEqual([0, 520, 1020]);
  });

  it('follows a changing tempo', () => {
    const beatTimesMs = [0, 480, 1000, 1560, 2140];
    expect(readBeatTimesMs(createFollowingGrid(beatTimesMs), 5)).toEqual(
      beatTimesMs,
    );
  });

  it('counts through a pause that is too long for one MIDI beat', () => {
    const grid = createFollowingGrid([0, 500, 18_500, 19_000]);
    expect(readBeatTimesMs(grid, 39).slice(-2)).toEqual([18_500, 19_000]);
  });

  it('drifts less than 1 ms in 15 minutes', () => {
    const song = { bpm: 117.31, beatOffsetMs: 0, durationMs: 900_000 };
    const grid = createBeatGrid(
      song,
      { beatTimesMs: [], downbeatTimesMs: [] },
      'steady',
    );
    const lastBeatMs = readBeatTimesMs(grid, grid.beats.length).at(-1)!;
    expect(Math.abs(lastBeatMs - grid.beats.at(-1)!.timeMs)).toBeLessThan(1);
  });

  it('has the detected time signature', () => {
    expect(readTimeSignatures(createSteadyGrid(0, [0, 1500, 3000]))).toEqual([
      '3/4 at 0',
    ]);
  });

  it('puts a pickup in a shorter first bar', () => {
    const grid = createSteadyGrid(500, [1000, 3000, 5000]);
    expect(readTimeSignatures(grid)).toEqual(['2/4 at 0', '4/4 at 2']);
  });
});

describe('the chords', () => {
  const chords: TimedChord[] = [
    { startMs: 0, endMs: 2250, symbol: 'C' },
    { startMs: 2250, endMs: 20_000, symbol: 'Cm' },
  ];
  const file = createMidiFile(createSteadyGrid(0), chords);

  it('each have a marker', () => {
    expect(readEvents(file, 'marker')).toMatchObject([
      { beat: 0, text: 'C' },
      { beat: 4.5, text: 'Cm' },
    ]);
  });

  it('start their notes on time', () => {
    const notes = readEvents(file, 'noteOn').filter(({ beat }) => beat === 4.5);
    expect(notes.map(({ noteNumber }) => noteNumber)).toEqual([48, 51, 55]);
  });

  it('may end after the last beat', () => {
    expect(readEvents(file, 'noteOff').at(-1)?.beat).toBe(40);
  });

  it('release a shared note before playing it again', () => {
    const rootEvents = parseMidi(file).tracks[1].filter(
      event => 'noteNumber' in event && event.noteNumber === 48,
    );
    expect(rootEvents.map(({ type }) => type)).toEqual([
      'noteOn',
      'noteOff',
      'noteOn',
      'noteOff',
    ]);
  });
});
