import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { constrainLoop, type LoopRange } from '../model/loop';
import { DEFAULT_MIX, type MixState, type SavedLoop } from '../model/mix';
import type { StemKind } from '../model/stem';
import type { AppThunk } from './hooks';
import type { RootState } from './rootReducer';
import { selectSong, songRemoved } from './songs/songsSlice';

type Mixes = Record<string, MixState>;
type MixAction<Payload> = PayloadAction<{ songId: string } & Payload>;

const initialState: Mixes = {};

function updateMix(
  mixes: Mixes,
  songId: string,
  getChanges: (mix: MixState) => Partial<MixState>,
): void {
  mixes[songId] ??= { ...DEFAULT_MIX };
  Object.assign(mixes[songId], getChanges(mixes[songId]));
}

/** The mix of each song, by song ID. */
export const mixesSlice = createSlice({
  name: 'mixes',
  initialState,
  reducers: {
    mixChanged(mixes, { payload }: MixAction<{ changes: Partial<MixState> }>) {
      updateMix(mixes, payload.songId, () => payload.changes);
    },
    stemVolumeChanged(
      mixes,
      { payload }: MixAction<{ kind: StemKind; volume: number }>,
    ) {
      updateMix(mixes, payload.songId, ({ stemVolumes }) => ({
        stemVolumes: { ...stemVolumes, [payload.kind]: payload.volume },
      }));
    },
    muteToggled(mixes, { payload }: MixAction<{ kind: StemKind }>) {
      updateMix(mixes, payload.songId, ({ mutes }) => ({
        mutes: mutes.includes(payload.kind)
          ? mutes.filter(kind => kind !== payload.kind)
          : [...mutes, payload.kind],
      }));
    },
    /** Leaves mutes unchanged, so they apply again when the solo is cleared. */
    soloToggled(mixes, { payload }: MixAction<{ kind: StemKind }>) {
      updateMix(mixes, payload.songId, ({ solo }) => ({
        solo: solo === payload.kind ? null : payload.kind,
      }));
    },
    savedLoopAdded(mixes, { payload }: MixAction<{ loop: SavedLoop }>) {
      updateMix(mixes, payload.songId, ({ savedLoops }) => ({
        savedLoops: [...savedLoops, payload.loop].sort(
          (first, second) => first.startMs - second.startMs,
        ),
      }));
    },
    savedLoopRemoved(mixes, { payload }: MixAction<{ loopId: string }>) {
      updateMix(mixes, payload.songId, ({ savedLoops }) => ({
        savedLoops: savedLoops.filter(({ id }) => id !== payload.loopId),
      }));
    },
  },
  extraReducers: builder => {
    builder.addCase(songRemoved, (mixes, { payload: songId }) => {
      delete mixes[songId];
    });
  },
});

export const {
  mixChanged,
  stemVolumeChanged,
  muteToggled,
  soloToggled,
  savedLoopAdded,
  savedLoopRemoved,
} = mixesSlice.actions;

export function selectMix(state: RootState, songId: string): MixState {
  return state.mixes[songId] ?? DEFAULT_MIX;
}

/** Sets the song's loop to range, constrained to a valid loop, and switches it on. */
export function startLoop(songId: string, range: LoopRange): AppThunk {
  return (dispatch, getState) => {
    const song = selectSong(getState(), songId);
    if (song) {
      const { startMs, endMs } = constrainLoop(range, song.durationMs);
      const changes = { loopOn: true, loopStartMs: startMs, loopEndMs: endMs };
      dispatch(mixChanged({ songId, changes }));
    }
  };
}
