import { type ClickKind, synthesizeClick } from './clickSample';
import {
  BYTES_PER_SAMPLE,
  calculateWavBytes,
  createWavHeader,
  type WavLayout,
} from './wavHeader';

export interface Click {
  timeMs: number;
  kind: ClickKind;
}

/**
 * Returns the non-silent segments of a WAV file that holds clicks, which are sorted. The work
 * is proportional to the number of clicks, not of samples, so it does not block touches.
 */
export function createClickTrackSegments(
  clicks: Click[],
  layout: WavLayout,
): { offset: number; bytes: Uint8Array }[] {
  const samples: Record<ClickKind, Uint8Array> = {
    downbeat: synthesizeClick('downbeat', layout),
    beat: synthesizeClick('beat', layout),
    offbeat: synthesizeClick('offbeat', layout),
  };
  const lastOffset = calculateWavBytes(layout) - BYTES_PER_SAMPLE;
  const offsets = clicks
    .map(({ timeMs }) => Math.round((timeMs * layout.sampleRate) / 1000))
    .map(frameCount => calculateWavBytes({ ...layout, frameCount }))
    .filter(offset => offset < lastOffset);
  const clickSegments = offsets.map((offset, index) => {
    const sample = samples[clicks[index].kind];
    const maxLength = (offsets[index + 1] ?? lastOffset) - offset;
    return {
      offset,
      bytes: sample.length > maxLength ? sample.subarray(0, maxLength) : sample,
    };
  });
  return [
    { offset: 0, bytes: createWavHeader(layout) },
    ...clickSegments,
    // The last sample gives the file its length.
    { offset: lastOffset, bytes: new Uint8Array(BYTES_PER_SAMPLE) },
  ];
}
