import { type BeatGrid, createBeatGrid } from '../model/beatGrid';
import { createClickTrackSegments } from '../model/clickTrack';
import { scheduleClicks } from '../model/metronome';
import { getStemPath } from '../model/songPaths';
import { BYTES_PER_SAMPLE, WAV_HEADER_BYTES } from '../model/wavHeader';
import type { AppThunk } from './hooks';
import { selectMix } from './mixesSlice';
import { songFilesApi } from './songFilesApi';

const STEM_FRAME_BYTES = 2 * BYTES_PER_SAMPLE;

/** Reads a song's beats in its mix's timing. Rejects if the song has no tempo. */
export function loadBeatGrid(songId: string): AppThunk<Promise<BeatGrid>> {
  return async (dispatch, getState) => {
    const song = getState().songs.entities[songId];
    const { metronomeTiming } = selectMix(getState(), songId);
    const query = dispatch(songFilesApi.endpoints.getAnalysis.initiate(songId));
    const analysis = await query.unwrap().finally(query.unsubscribe);
    return createBeatGrid(song, analysis, metronomeTiming);
  };
}

/**
 * Writes a song's metronome, with its mix's subdivision and timing, to path in cacheFiles. The
 * file is a 16-bit WAV with the sample rate and frame count of the stems.
 */
export function writeSongClickTrack(
  songId: string,
  path: string,
  channelCount: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { documentFiles, cacheFiles }) => {
    const [{ kind, sampleRate }] = getState().songs.entities[songId].stems;
    const { metronomeSubdivision } = selectMix(getState(), songId);
    const grid = await dispatch(loadBeatGrid(songId));
    const stemPath = getStemPath(songId, kind);
    const stemBytes = await documentFiles.getSizeBytes(stemPath);
    if (stemBytes === null) {
      throw new Error(`Stem file ${stemPath} does not exist`);
    }
    const frameCount = Math.floor(
      (stemBytes - WAV_HEADER_BYTES) / STEM_FRAME_BYTES,
    );
    await cacheFiles.writeSparseFile(
      path,
      createClickTrackSegments(scheduleClicks(grid, metronomeSubdivision), {
        sampleRate,
        channelCount,
        frameCount,
      }),
    );
  };
}
