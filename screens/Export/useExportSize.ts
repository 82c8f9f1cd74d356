import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { ExportSelection } from '../../model/exportJob';
import {
  calculateExportSpaceBytes,
  estimateExportBytes,
} from '../../model/exportSize';
import type { Song } from '../../model/song';
import { measureExportSpace } from '../../store/exports/exportStorage';
import { createSongMidi } from '../../store/exports/songMidi';
import { useAppDispatch } from '../../store/hooks';

export interface ExportSize {
  estimatedBytes: number;
  /** The space that the user must free first; 0 if the export fits. */
  missingBytes: number;
}

/** A measurement that fails is left out: the export itself then reports the error. */
export function useExportSize(
  song: Song,
  selection: ExportSelection,
): ExportSize {
  const dispatch = useAppDispatch();
  const { foregroundMonitor } = useServices();
  const [availableBytes, setAvailableBytes] = useState(Infinity);
  const [midiBytes, setMidiBytes] = useState(0);
  const hasMidi = selection.items.includes('midi');

  useEffect(() => {
    const measureSpace = (): void => {
      dispatch(measureExportSpace()).then(setAvailableBytes, () => {});
    };
    measureSpace();
    // The user frees space in another app.
    return foregroundMonitor.subscribe(measureSpace);
  }, [dispatch, foregroundMonitor]);

  useEffect(() => {
    if (hasMidi) {
      dispatch(createSongMidi(song.id)).then(
        content => setMidiBytes(content.length),
        () => {},
      );
    }
  }, [dispatch, hasMidi, song.id]);

  const requiredBytes = calculateExportSpaceBytes(song, selection);
  return {
    estimatedBytes: estimateExportBytes(song, selection, midiBytes),
    missingBytes: Math.max(requiredBytes - availableBytes, 0),
  };
}
