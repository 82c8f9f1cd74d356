import type { ChordInstrument } from '../../../model/settings';

export interface StripMetrics {
  height: number;
  diagramHeights: Record<ChordInstrument, number>;
  currentFontSize: number;
  upcomingFontSize: number;
}

export const REGULAR_METRICS: StripMetrics = {
  height: 92,
  diagramHeights: { guitar: 78, piano: 56 },
  currentFontSize: 40,
  upcomingFontSize: 22,
};

export const COMPACT_METRICS: StripMetrics = {
  height: 56,
  diagramHeights: { guitar: 48, piano: 38 },
  currentFontSize: 32,
  upcomingFontSize: 19,
};
