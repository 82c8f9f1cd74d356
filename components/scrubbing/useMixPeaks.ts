import { useMemo } from 'react';
import type { Viewport } from '../../model/viewport';
import { useGetWaveformsQuery } from '../../store/songFilesApi';

/** Returns the peaks of the song's mix within viewport; none until they have loaded. */
export function useMixPeaks(
  songId: string,
  { startMs, spanMs }: Viewport,
): Uint8Array {
  const { data: waveforms } = useGetWaveformsQuery(songId);
  return useMemo(() => {
    if (!waveforms) {
      return new Uint8Array();
    }
    const peaksPerMs = waveforms.peaksPerSecond / 1000;
    return waveforms.mix.subarray(
      Math.round(startMs * peaksPerMs),
      Math.round((startMs + spanMs) * peaksPerMs),
    );
  }, [waveforms, startMs, spanMs]);
}
