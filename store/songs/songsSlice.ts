import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { Song } from '../../model/song';
import type { RootState } from '../rootReducer';

const songsAdapter = createEntityAdapter<Song>();

export const songsSlice = createSlice({
  name: 'songs',
  initialState: songsAdapter.getInitialState(),
  reducers: {
    songAdded: songsAdapter.addOne,
    songRemoved: songsAdapter.removeOne,
  },
});

export const { songAdded, songRemoved } = songsSlice.actions;

export const { selectAll: selectSongs } = songsAdapter.getSelectors(
  (state: RootState) => state.songs,
);

export function selectSong(state: RootState, songId: string): Song | undefined {
  return state.songs.entities[songId];
}
