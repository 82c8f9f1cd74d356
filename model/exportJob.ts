import { calculateStemGain, type MixState } from './mix';
import { findMixPreset, FULL_MIX_PRESET } from './mixPresets';
import type { ExportFormat } from './settings';
import { STEM_KINDS, type StemKind } from './stem';

/** In the order in which the files are shared. */
export const EXPORT_ITEMS = ['mix', ...STEM_KINDS, 'click', 'midi'] as const;

export type ExportItem = (typeof EXPORT_ITEMS)[number];

export type ExportErrorCode =
  | 'unreadable_stem'
  | 'storage_full'
  | 'render_failed'
  | 'share_failed';

export interface ExportSelection {
  items: ExportItem[];
  format: ExportFormat;
}

export interface ExportJob extends ExportSelection {
  id: string;
  songId: string;
  status: 'queued' | 'rendering' | 'done' | 'failed';
  /** 0 to 100. */
  progress: number;
  errorCode: ExportErrorCode | null;
  /** Paths relative to the cache directory; empty until every file is rendered. */
  outputUris: string[];
}

export function createExportJob(
  id: string,
  songId: string,
  selection: ExportSelection,
): ExportJob {
  return {
    ...selection,
    id,
    songId,
    status: 'queued',
    progress: 0,
    errorCode: null,
    outputUris: [],
  };
}

export function isExportRunning(job: ExportJob | null): boolean {
  return job?.status === 'queued' || job?.status === 'rendering';
}

/** Returns the stems that contribute to the exported mix. */
export function findMixedStems(mix: MixState): StemKind[] {
  return STEM_KINDS.filter(kind => calculateStemGain(mix, kind) > 0);
}

/** Returns the mix if the user has changed its balance, and otherwise every stem. */
export function getDefaultExportItems(mix: MixState): ExportItem[] {
  const isChanged = findMixPreset(mix) !== FULL_MIX_PRESET;
  return isChanged && findMixedStems(mix).length > 0
    ? ['mix']
    : [...STEM_KINDS];
}

/** Adds changedItems to items, or removes them. */
export function setItemsSelected(
  items: ExportItem[],
  changedItems: readonly ExportItem[],
  isSelected: boolean,
): ExportItem[] {
  return EXPORT_ITEMS.filter(item =>
    changedItems.includes(item) ? isSelected : items.includes(item),
  );
}
