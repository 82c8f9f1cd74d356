import { combineSlices } from '@reduxjs/toolkit';
import { chordOptionsSlice } from './chordOptionsSlice';
import { importSelectionSlice } from './import/importSelectionSlice';
import { mixesSlice } from './mixesSlice';
import { settingsSlice } from './settingsSlice';
import { songFilesApi } from './songFilesApi';
import { songsSlice } from './songs/songsSlice';
import { stalledSongsSlice } from './workflow/stalledSongsSlice';

export const rootReducer = combineSlices(
  songsSlice,
  mixesSlice,
  chordOptionsSlice,
  settingsSlice,
  importSelectionSlice,
  stalledSongsSlice,
  songFilesApi,
);

export type RootState = ReturnType<typeof rootReducer>;

export const PERSISTED_SLICES: (keyof RootState)[] = [
  'songs',
  'mixes',
  'chordOptions',
  'settings',
];
