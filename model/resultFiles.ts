import { mapStemKinds, type StemKind } from './stem';
import { calculateMeanLevel, type Waveforms } from './waveforms';

/** Length of a RIFF header, and of the chunk that ends a PNG file. */
export const FILE_EDGE_BYTES = 12;

/** The first and last FILE_EDGE_BYTES of a file. */
export interface FileEdges {
  head: Uint8Array;
  tail: Uint8Array;
  sizeBytes: number;
}

function hasTag(bytes: Uint8Array, offset: number, tag: string): boolean {
  return String.fromCharCode(...bytes).startsWith(tag, offset);
}

/** Checks that a file is WAV and has the length that its header declares. */
export function isCompleteWav({ head, sizeBytes }: FileEdges): boolean {
  return (
    hasTag(head, 0, 'RIFF') &&
    hasTag(head, 8, 'WAVE') &&
    new DataView(head.buffer, head.byteOffset).getUint32(4, true) + 8 ===
      sizeBytes
  );
}

export function isCompletePng({ head, tail }: FileEdges): boolean {
  return hasTag(head, 1, 'PNG') && hasTag(tail, 4, 'IEND');
}

/** Returns the mean level of each stem relative to the loudest. */
export function calculateStemLevels({
  stems,
}: Waveforms): Record<StemKind, number> {
  const levels = mapStemKinds(kind => calculateMeanLevel(stems[kind]));
  const maxLevel = Math.max(...Object.values(levels), Number.EPSILON);
  return mapStemKinds(kind => Number((levels[kind] / maxLevel).toFixed(2)));
}
