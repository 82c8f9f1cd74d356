import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SourceInfo } from '../../model/importRules';

export type RejectionCode =
  | 'unsupported_format'
  | 'corrupt_file'
  | 'file_too_large'
  | 'duration_exceeded'
  | 'storage_full'
  | 'unreadable_file';

export type Validation =
  | { status: 'reading' }
  | { status: 'accepted'; fileName: string; source: SourceInfo }
  | { status: 'rejected'; fileName?: string; code: RejectionCode };

/** path locates the app's copy of the picked file in the documents directory. */
export type ImportSelection = Validation & { path: string };
export type AcceptedSelection = ImportSelection & { status: 'accepted' };

/** The file that the Import screen shows. Not persisted. */
export const importSelectionSlice = createSlice({
  name: 'importSelection',
  initialState: null as ImportSelection | null,
  reducers: {
    importSelectionChanged: (
      _selection,
      { payload }: PayloadAction<ImportSelection | null>,
    ) => payload,
  },
});

export const { importSelectionChanged } = importSelectionSlice.actions;
