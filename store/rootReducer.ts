import { combineSlices } from '@reduxjs/toolkit';
import { chordOptionsSlice } from './chordOptionsSlice';
import { mixesSlice } from './mixesSlice';
import { settingsSlice } from './settingsSlice';
import { songFilesApi } from './songFilesApi';
import { songsSlice } from './songs/songsSlice';

export const rootReducer = combineSlices(
  songsSlice,
  mixesSlice,
  chordOptionsSlice,
  settingsSlice,
  songFilesApi,
);

export type RootState = ReturnType<typeof rootReducer>;

export const PERSISTED_SLICES: (keyof RootState)[] = [
  'songs',
  'mixes',
  'chordOptions',
  'settings',
];
