import { useMemo } from 'react';
import { type Chart, createChart } from '../../model/chords/chart';
import { selectChordOptions } from '../../store/chordOptionsSlice';
import { useAppSelector } from '../../store/hooks';
import { useGetAnalysisQuery } from '../../store/songFilesApi';

/** Returns a song's chords as the user has set them up, or null until its analysis is read. */
export function useChart(songId: string): Chart | null {
  const { currentData: analysis } = useGetAnalysisQuery(songId);
  const options = useAppSelector(state => selectChordOptions(state, songId));
  const defaultInstrument = useAppSelector(
    state => state.settings.defaultInstrument,
  );
  return useMemo(
    () =>
      analysis
        ? createChart(analysis.chords, options, defaultInstrument)
        : null,
    [analysis, options, defaultInstrument],
  );
}
