import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { constrainLoop, type LoopRange } from '../model/loop';
import { DEFAULT_MIX, type MixState } from '../model/mix';
import type { AppThunk } from './hooks';
import type { RootState } from './rootReducer';
import { selectSong, songRemoved } from './songs/songsSlice';

const initialState: Record<string, MixState> = {};

/** The mix of each song, by song ID. */
export const mixesSlice = createSlice({
  name: 'mixes',
  initialState,
  reducers: {
    mixChanged(
      mixes,
      {
        payload,
      }: PayloadAction<{ songId: string; changes: Partial<MixState> }>,
    ) {
      mixes[payload.songId] ??= { ...DEFAULT_MIX };
      Object.assign(mixes[payload.songId], payload.changes);
    },
  },
  extraReducers: builder => {
    builder.addCase(songRemoved, (mixes, { payload: songId }) => {
      delete mixes[songId];
    });
  },
});

export const { mixChanged } = mixesSlice.actions;

export function selectMix(state: RootState, songId: string): MixState {
  return state.mixes[songId] ?? DEFAULT_MIX;
}

/** Sets the song's loop to range, constrained to a valid loop, and switches it on. */
export function startLoop(songId: string, range: LoopRange): AppThunk {
  return (dispatch, getState) => {
    const song = selectSong(getState(), songId);
    if (song) {
      const { startMs, endMs } = constrainLoop(range, song.durationMs);
      const changes = { loopOn: true, loopStartMs: startMs, loopEndMs: endMs };
      dispatch(mixChanged({ songId, changes }));
    }
  };
}
