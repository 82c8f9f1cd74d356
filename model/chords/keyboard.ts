import { Note } from 'tonal';
import { OCTAVE_SEMITONES } from './chord';
import { getMidiNumber } from './pianoVoicings';

export interface PianoKey {
  midiNumber: number;
  isBlack: boolean;
  /** Distance of the key's centre from the left edge, in white keys. */
  centre: number;
  /** Note name when the key is pressed. */
  name: string | null;
}

const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];
const F_PITCH_CLASS = 5;
const MIN_WHITE_KEY_COUNT = 11;
/** Semitones that MIN_WHITE_KEY_COUNT white keys span from C. */
const MIN_SPAN = 17;

function isBlackKey(midiNumber: number): boolean {
  return BLACK_PITCH_CLASSES.includes(midiNumber % OCTAVE_SEMITONES);
}

/** Starts on C or F, where a group of black keys begins, unless the chord is too wide for that. */
function findFirstKey(lowestNumber: number, highestNumber: number): number {
  const pitchClass = lowestNumber % OCTAVE_SEMITONES;
  const groupStart =
    lowestNumber -
    pitchClass +
    (pitchClass < F_PITCH_CLASS ? 0 : F_PITCH_CLASS);
  if (highestNumber - groupStart <= MIN_SPAN) {
    return groupStart;
  }
  return isBlackKey(lowestNumber) ? lowestNumber - 1 : lowestNumber;
}

/** Returns a section of the keyboard that holds notes and has a white key at both ends. */
export function layOutKeyboard(notes: string[]): PianoKey[] {
  const names = new Map(
    notes.map(note => [getMidiNumber(note), Note.pitchClass(note)]),
  );
  const highestNumber = Math.max(0, ...names.keys());
  const lowestNumber = Math.min(highestNumber, ...names.keys());
  const lastNumber = highestNumber + (isBlackKey(highestNumber) ? 1 : 0);
  const keys: PianoKey[] = [];
  let whiteKeyCount = 0;
  let midiNumber = findFirstKey(lowestNumber, highestNumber);
  while (midiNumber <= lastNumber || whiteKeyCount < MIN_WHITE_KEY_COUNT) {
    const isBlack = isBlackKey(midiNumber);
    keys.push({
      midiNumber,
      isBlack,
      centre: whiteKeyCount + (isBlack ? 0 : 0.5),
      name: names.get(midiNumber) ?? null,
    });
    whiteKeyCount += isBlack ? 0 : 1;
    midiNumber++;
  }
  return keys;
}
