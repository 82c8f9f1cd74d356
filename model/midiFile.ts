import { type MidiEvent, writeMidi } from 'midi-file';
import type { BeatGrid } from './beatGrid';
import type { TimedChord } from './chords/corrections';
import { getChordMidiNumbers } from './chords/pianoVoicings';
import {
  calculateBeatPosition,
  createTempoMap,
  type TempoMap,
} from './tempoMap';

const TICKS_PER_BEAT = 480;
const NOTE_VELOCITY = 80;

type WithTick<Event> = Event extends MidiEvent
  ? Omit<Event, 'deltaTime'> & { tick: number }
  : never;

/** A MIDI event at an absolute time. */
type TimedEvent = WithTick<MidiEvent>;

function createTempoEvents({ beatTimesMs }: TempoMap): TimedEvent[] {
  const tempos = beatTimesMs
    .slice(1)
    .map((endMs, index) => Math.round(1000 * (endMs - beatTimesMs[index])));
  return tempos
    .map(
      (microsecondsPerBeat, index): TimedEvent => ({
        type: 'setTempo',
        tick: index * TICKS_PER_BEAT,
        microsecondsPerBeat,
      }),
    )
    .filter((_, index) => tempos[index] !== tempos[index - 1]);
}

function createTimeSignatureEvents(
  { barStartIndexes }: TempoMap,
  beatsPerBar: number,
): TimedEvent[] {
  const barLengths = barStartIndexes
    .slice(1)
    .map((barEnd, index) => barEnd - barStartIndexes[index])
    .concat(beatsPerBar);
  return barLengths
    .map(
      (numerator, index): TimedEvent => ({
        type: 'timeSignature',
        tick: barStartIndexes[index] * TICKS_PER_BEAT,
        numerator,
        denominator: 4,
        metronome: 24,
        thirtyseconds: 8,
      }),
    )
    .filter((_, index) => barLengths[index] !== barLengths[index - 1]);
}

function calculateTick(tempoMap: TempoMap, timeMs: number): number {
  return Math.round(calculateBeatPosition(tempoMap, timeMs) * TICKS_PER_BEAT);
}

function createMarkerEvent(tempoMap: TempoMap, chord: TimedChord): TimedEvent {
  const tick = calculateTick(tempoMap, chord.startMs);
  return { type: 'marker', tick, text: chord.symbol };
}

function createNoteEvents(tempoMap: TempoMap, chord: TimedChord): TimedEvent[] {
  const startTick = calculateTick(tempoMap, chord.startMs);
  const endTick = calculateTick(tempoMap, chord.endMs);
  return getChordMidiNumbers(chord.symbol).flatMap(noteNumber => {
    const note = { channel: 0, noteNumber, velocity: NOTE_VELOCITY };
    return [
      { type: 'noteOn', tick: startTick, ...note },
      { type: 'noteOff', tick: endTick, ...note },
    ];
  });
}

/** The sort is stable, so a note that two chords share ends before it starts again. */
function createTrack(name: string, events: TimedEvent[]): MidiEvent[] {
  const sortedEvents = [...events].sort(
    (left, right) => left.tick - right.tick,
  );
  return [
    { type: 'trackName', deltaTime: 0, text: name },
    ...sortedEvents.map((event, index) => ({
      ...event,
      deltaTime: event.tick - (sortedEvents[index - 1]?.tick ?? 0),
    })),
    { type: 'endOfTrack', deltaTime: 0 },
  ];
}

/** Returns a Standard MIDI File with grid as its tempo map, and chords as markers and notes. */
export function createMidiFile(
  grid: BeatGrid,
  chords: TimedChord[],
): Uint8Array {
  const endMs = Math.max(0, ...chords.map(chord => chord.endMs));
  const tempoMap = createTempoMap(grid, endMs);
  const tracks = [
    createTrack('Tempo', [
      ...createTimeSignatureEvents(tempoMap, grid.beatsPerBar),
      ...createTempoEvents(tempoMap),
      ...chords.map(chord => createMarkerEvent(tempoMap, chord)),
    ]),
    createTrack(
      'Chords',
      chords.flatMap(chord => createNoteEvents(tempoMap, chord)),
    ),
  ];
  return Uint8Array.from(
    writeMidi({
      header: {
        format: 1,
        numTracks: tracks.length,
        ticksPerBeat: TICKS_PER_BEAT,
      },
      tracks,
    }),
  );
}
