import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Song } from '../../model/song';
import { getSongChanges, type SongEvent } from '../../model/songTransitions';
import type { RootState } from '../rootReducer';

interface AttemptEvent {
  songId: string;
  attemptId: string;
  event: SongEvent;
}

const songsAdapter = createEntityAdapter<Song>();

export const songsSlice = createSlice({
  name: 'songs',
  initialState: songsAdapter.getInitialState(),
  reducers: {
    songAdded: songsAdapter.addOne,
    songRemoved: songsAdapter.removeOne,
    songRenamed(
      songs,
      { payload: { id, title } }: PayloadAction<Pick<Song, 'id' | 'title'>>,
    ) {
      songsAdapter.updateOne(songs, { id, changes: { title: title.trim() } });
    },
    /** Drops the event if the song was deleted or has started another attempt. */
    songEventOccurred: {
      prepare: ({ id, attemptId }: Song, event: SongEvent) => ({
        payload: { songId: id, attemptId, event },
      }),
      reducer(songs, { payload }: PayloadAction<AttemptEvent>) {
        const song = songs.entities[payload.songId];
        if (song?.attemptId === payload.attemptId) {
          Object.assign(song, getSongChanges(song, payload.event));
        }
      },
    },
  },
});

export const { songAdded, songRemoved, songRenamed, songEventOccurred } =
  songsSlice.actions;

export const { selectAll: selectSongs, selectTotal: selectSongCount } =
  songsAdapter.getSelectors((state: RootState) => state.songs);

export function selectSong(state: RootState, songId: string): Song | undefined {
  return state.songs.entities[songId];
}
