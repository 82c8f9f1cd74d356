import { createBeatGrid } from '../../model/beatGrid';
import { applyCorrections } from '../../model/chords/corrections';
import { createMidiFile } from '../../model/midiFile';
import { selectChordOptions } from '../chordOptionsSlice';
import type { AppThunk } from '../hooks';
import { selectMix } from '../mixesSlice';
import { songFilesApi } from '../songFilesApi';

/** Returns a MIDI file with the metronome's beats and the corrected chords. Rejects without a tempo. */
export function createSongMidi(songId: string): AppThunk<Promise<Uint8Array>> {
  return async (dispatch, getState) => {
    const song = getState().songs.entities[songId];
    const { metronomeTiming } = selectMix(getState(), songId);
    const { corrections } = selectChordOptions(getState(), songId);
    const query = dispatch(songFilesApi.endpoints.getAnalysis.initiate(songId));
    const analysis = await query.unwrap().finally(query.unsubscribe);
    return createMidiFile(
      createBeatGrid(song, analysis, metronomeTiming),
      applyCorrections(analysis.chords, corrections),
    );
  };
}
