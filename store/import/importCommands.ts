import { UNTITLED_SONG_TITLE } from '../../model/importRules';
import { getSourcePath, IMPORTS_DIRECTORY } from '../../model/songPaths';
import { INITIAL_ATTEMPT_STATE } from '../../model/songTransitions';
import { isDiskFullError } from '../../services/FileStore';
import { reportDiagnostics } from '../diagnostics';
import type { AppThunk } from '../hooks';
import { flushState } from '../persistence';
import { songAdded } from '../songs/songsSlice';
import {
  type AcceptedSelection,
  importSelectionChanged,
  type Validation,
} from './importSelectionSlice';
import { validateSource } from './validateSource';

export function discardImportSelection(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { documentFiles }) => {
    const selection = getState().importSelection;
    if (selection !== null) {
      dispatch(importSelectionChanged(null));
      await documentFiles.deletePath(selection.path);
    }
  };
}

/**
 * Opens the picker and validates the chosen file. onSelection is called once the store has a new
 * selection to show, which is never the case if the user cancels.
 */
export function pickSourceFile(
  onSelection?: () => void,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { createUuid, documentFiles, filePicker } = services;
    const path = `${IMPORTS_DIRECTORY}/${createUuid()}`;
    let hasStarted = false;

    function startSelection(): void {
      hasStarted = true;
      dispatch(discardImportSelection());
      dispatch(importSelectionChanged({ status: 'reading', path }));
      onSelection?.();
    }

    let validation: Validation;
    try {
      const pickedFile = await filePicker.pickAudioFile(path, startSelection);
      if (pickedFile === null) {
        return;
      }
      const fileName = pickedFile.name ?? UNTITLED_SONG_TITLE;
      validation = await validateSource(documentFiles, path, fileName);
    } catch (error) {
      if (!hasStarted) {
        startSelection();
      }
      const code = isDiskFullError(error) ? 'storage_full' : 'unreadable_file';
      validation = { status: 'rejected', code };
    }

    const isStillSelected = getState().importSelection?.path === path;
    if (isStillSelected) {
      dispatch(importSelectionChanged({ ...validation, path }));
    }
    if (validation.status === 'rejected') {
      dispatch(reportDiagnostics('import_rejected', { code: validation.code }));
    }
    if (validation.status === 'rejected' || !isStillSelected) {
      await documentFiles.deletePath(path);
    }
  };
}

/** Adds the selected file to the library as a pending song, and resolves once that is stored. */
export function importSong(
  { path, fileName, source }: AcceptedSelection,
  title: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { createUuid, documentFiles }) => {
    const id = createUuid();
    const localSourceUri = getSourcePath(id, source.sourceFormat);
    await documentFiles.moveFile(path, localSourceUri);
    dispatch(
      songAdded({
        ...INITIAL_ATTEMPT_STATE,
        ...source,
        id,
        title: title.trim(),
        sourceFileName: fileName,
        localSourceUri,
        createdAt: new Date().toISOString(),
        attemptId: createUuid(),
      }),
    );
    await dispatch(flushState());
  };
}
