import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { songEventOccurred, songRemoved } from '../songs/songsSlice';

const initialState: Record<string, true> = {};

/** The IDs of the songs whose last request did not reach the server. Not persisted. */
export const stalledSongsSlice = createSlice({
  name: 'stalledSongs',
  initialState,
  reducers: {
    songStalled(songIds, { payload: songId }: PayloadAction<string>) {
      songIds[songId] = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(songEventOccurred, (songIds, { payload }) => {
      // uploadStarted precedes its request, so it shows nothing about the connection.
      if (payload.event.type !== 'uploadStarted') {
        delete songIds[payload.songId];
      }
    });
    builder.addCase(songRemoved, (songIds, { payload: songId }) => {
      delete songIds[songId];
    });
  },
});

export const { songStalled } = stalledSongsSlice.actions;

export function selectIsServerUnreachable(state: RootState): boolean {
  return Object.keys(state.stalledSongs).length > 0;
}
