import { createSelector } from '@reduxjs/toolkit';
import type { Song } from '../../model/song';
import { IMPORTS_DIRECTORY } from '../../model/songPaths';
import { getSongPhase } from '../../model/songTransitions';
import type { AppThunk } from '../hooks';
import { flushState } from '../persistence';
import { createRequestContext, selectServerUrl } from '../serverAccess';
import { selectSongs } from '../songs/songsSlice';
import { runSongPhase } from './runSongPhase';

/** All processing songs and one upload: iOS holds the whole body of an upload in memory. */
const selectRunnableSongs = createSelector(selectSongs, songs => {
  const uploadSong =
    songs.find(song => song.status === 'uploading') ??
    songs.find(song => song.status === 'pending');
  return songs.filter(
    song => song === uploadSong || song.status === 'processing',
  );
});

/**
 * Keeps one task running for each song that needs one, and aborts every other task. The tasks
 * follow from the stored songs alone, so a start resumes whatever the last run left unfinished.
 * Returns a function that stops the workflow.
 */
export function startSongWorkflow(
  subscribeToStore: (listener: () => void) => () => void,
): AppThunk<() => void> {
  return (dispatch, getState, services) => {
    const { buildInfo, documentFiles, foregroundMonitor, onlineMonitor } =
      services;
    const controllersByKey = new Map<string, AbortController>();
    const lastTasksBySongId = new Map<string, Promise<void>>();

    function startTask(key: string, song: Song): void {
      const controller = new AbortController();
      const { signal } = controller;
      const request = createRequestContext(getState(), buildInfo, signal)!;
      const runTask = (): Promise<void> =>
        dispatch(runSongPhase(song.id, getSongPhase(song)!, request));
      // The song's previous task must finish its cleanup first.
      const previousTask = lastTasksBySongId.get(song.id) ?? Promise.resolve();
      controllersByKey.set(key, controller);
      lastTasksBySongId.set(song.id, previousTask.then(runTask, runTask));
    }

    function runTasksFor(songs: Song[]): void {
      const serverUrl = selectServerUrl(getState(), buildInfo);
      const songsByKey = new Map(
        songs.map(song => [
          [song.id, song.attemptId, getSongPhase(song), serverUrl].join(),
          song,
        ]),
      );
      controllersByKey.forEach((controller, key) => {
        if (!songsByKey.has(key)) {
          controllersByKey.delete(key);
          controller.abort();
        }
      });
      songsByKey.forEach((song, key) => {
        if (!controllersByKey.has(key)) {
          startTask(key, song);
        }
      });
    }

    function reconcileTasks(): void {
      const canConnect =
        onlineMonitor.getValue() &&
        selectServerUrl(getState(), buildInfo) !== null;
      runTasksFor(canConnect ? selectRunnableSongs(getState()) : []);
    }

    const unsubscribers = [
      subscribeToStore(reconcileTasks),
      onlineMonitor.subscribe(reconcileTasks),
      foregroundMonitor.subscribe(isForeground => {
        if (!isForeground) {
          dispatch(flushState());
        }
      }),
    ];
    // These are copies that were never confirmed; the user still has the originals.
    documentFiles.deletePath(IMPORTS_DIRECTORY);
    reconcileTasks();

    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      runTasksFor([]);
    };
  };
}
