export const STEM_KINDS = [
  'vocals',
  'drums',
  'bass',
  'guitar',
  'piano',
  'other',
] as const;

export type StemKind = (typeof STEM_KINDS)[number];

export interface Stem {
  kind: StemKind;
  /** Path relative to the documents directory; null until downloaded. */
  localUri: string | null;
  remoteKey: string;
  sampleRate: number;
  downloaded: boolean;
}

export const STEM_LABELS: Record<StemKind, string> = {
  vocals: 'Vocals',
  drums: 'Drums',
  bass: 'Bass',
  guitar: 'Guitar',
  piano: 'Piano',
  other: 'Other',
};

export function mapStemKinds<Value>(
  getValue: (kind: StemKind) => Value,
): Record<StemKind, Value> {
  return Object.fromEntries(
    STEM_KINDS.map(kind => [kind, getValue(kind)]),
  ) as Record<StemKind, Value>;
}
