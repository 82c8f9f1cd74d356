import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getCorrectionKey, type TimedChord } from '../model/chords/corrections';
import {
  type ChordOptions,
  createChordOptions,
  DEFAULT_CHORD_OPTIONS,
} from '../model/chords/options';
import { getVoicingId, type Voicing } from '../model/chords/voicing';
import type { RootState } from './rootReducer';
import { settingsChanged } from './settingsSlice';
import { songRemoved } from './songs/songsSlice';

type OptionsBySong = Record<string, ChordOptions>;
type SongAction<Payload> = PayloadAction<{ songId: string } & Payload>;

const initialState: OptionsBySong = {};

function ensureOptions(state: OptionsBySong, songId: string): ChordOptions {
  state[songId] ??= createChordOptions();
  return state[songId];
}

/** The chord options of each song, by song ID. */
export const chordOptionsSlice = createSlice({
  name: 'chordOptions',
  initialState,
  reducers: {
    chordOptionsChanged(
      state,
      { payload }: SongAction<{ changes: Partial<ChordOptions> }>,
    ) {
      Object.assign(ensureOptions(state, payload.songId), payload.changes);
    },
    /** symbol is at sounding pitch. */
    chordsCorrected(
      state,
      { payload }: SongAction<{ detections: TimedChord[]; symbol: string }>,
    ) {
      const { corrections } = ensureOptions(state, payload.songId);
      for (const detection of payload.detections) {
        corrections[getCorrectionKey(detection)] = payload.symbol;
      }
    },
    correctionsUndone(
      state,
      { payload }: SongAction<{ detections: TimedChord[] }>,
    ) {
      const { corrections } = ensureOptions(state, payload.songId);
      for (const detection of payload.detections) {
        delete corrections[getCorrectionKey(detection)];
      }
    },
    voicingChosen(
      state,
      { payload: { songId, voicing } }: SongAction<{ voicing: Voicing }>,
    ) {
      const { voicingIds } = ensureOptions(state, songId);
      voicingIds[voicing.instrument][voicing.symbol] = getVoicingId(voicing);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(songRemoved, (state, { payload: songId }) => {
        delete state[songId];
      })
      // A new default instrument applies to every song, also to those that were switched.
      .addCase(settingsChanged, (state, { payload }) => {
        if (payload.defaultInstrument) {
          for (const options of Object.values(state)) {
            options.instrument = null;
          }
        }
      });
  },
});

export const {
  chordOptionsChanged,
  chordsCorrected,
  correctionsUndone,
  voicingChosen,
} = chordOptionsSlice.actions;

export function selectChordOptions(
  state: RootState,
  songId: string,
): ChordOptions {
  return state.chordOptions[songId] ?? DEFAULT_CHORD_OPTIONS;
}
