import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_MIX, type MixState } from '../model/mix';
import type { RootState } from './rootReducer';
import { songRemoved } from './songs/songsSlice';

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
