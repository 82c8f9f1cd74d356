import { getSongExportsDirectory } from '../../model/exportPaths';
import { isSongInProgress, type Song } from '../../model/song';
import { getSongDirectory } from '../../model/songPaths';
import type { AppThunk } from '../hooks';
import { flushState } from '../persistence';
import { deleteUnusedFiles, requestJobDeletion } from './cleanup';
import {
  selectSong,
  selectSongs,
  songEventOccurred,
  songRemoved,
} from './songsSlice';
import { listLibraryDirectories } from './storage';

/** Stops splitting a song and keeps its source file. */
export function cancelSong(songId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const song = selectSong(getState(), songId);
    if (song !== undefined && isSongInProgress(song)) {
      dispatch(songEventOccurred(song, { type: 'cancelled' }));
      dispatch(requestJobDeletion(song.jobId));
      await Promise.all([
        dispatch(flushState()),
        dispatch(deleteUnusedFiles(songId)),
      ]);
    }
  };
}

/** Splits a failed, cancelled or ready song again, from its source file. */
export function restartSong(songId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { cacheFiles, createUuid }) => {
    const song = selectSong(getState(), songId);
    if (song !== undefined && !isSongInProgress(song)) {
      dispatch(
        songEventOccurred(song, { type: 'restarted', attemptId: createUuid() }),
      );
      dispatch(requestJobDeletion(song.jobId));
      await Promise.all([
        dispatch(flushState()),
        cacheFiles.deletePath(getSongDirectory(songId)),
      ]);
    }
  };
}

function removeSong(song: Song): AppThunk {
  return dispatch => {
    dispatch(songRemoved(song.id));
    dispatch(requestJobDeletion(song.jobId));
  };
}

export function deleteSong(songId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { cacheFiles }) => {
    const song = selectSong(getState(), songId);
    if (song !== undefined) {
      dispatch(removeSong(song));
      await Promise.all([
        dispatch(deleteUnusedFiles(songId)),
        cacheFiles.deletePath(getSongDirectory(songId)),
        cacheFiles.deletePath(getSongExportsDirectory(songId)),
        dispatch(flushState()),
      ]);
    }
  };
}

export function deleteAllSongs(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    selectSongs(getState()).forEach(song => dispatch(removeSong(song)));
    await Promise.all([
      ...listLibraryDirectories(services).map(({ files, path }) =>
        files.deletePath(path),
      ),
      dispatch(flushState()),
    ]);
  };
}
