import { type ExportErrorCode, findMixedStems } from '../../model/exportJob';
import { joinDetails } from '../../model/format';
import { MAX_VOLUME, type MixState } from '../../model/mix';
import { findMixPreset, FULL_MIX_PRESET } from '../../model/mixPresets';
import type { ExportFormat } from '../../model/settings';
import { STEM_KINDS, type StemKind } from '../../model/stem';

export const FORMAT_HINTS: Record<ExportFormat, string> = {
  wav: 'Lossless, for editing',
  mp3_320: 'High quality',
  mp3_192: 'Smallest files',
};

export const ERROR_TEXTS: Record<
  ExportErrorCode,
  { title: string; message: string }
> = {
  unreadable_stem: {
    title: 'A stem could not be read',
    message: 'Retry, or import the song again.',
  },
  storage_full: {
    title: 'Your phone ran out of space',
    message: 'Free up some space, or choose fewer files.',
  },
  render_failed: {
    title: 'The export did not finish',
    message: 'Your song is unchanged. Please try again.',
  },
  share_failed: {
    title: 'The files could not be shared',
    message: 'They are still ready. Please try again.',
  },
};

export function formatFileCount(fileCount: number): string {
  return fileCount === 1 ? '1 file' : `${fileCount} files`;
}

/** Formats stems as "vocals, drums and bass". */
function formatStemList(kinds: StemKind[]): string {
  return kinds.join(', ').replace(/, (\w+)$/, ' and $1');
}

function describeBalance(mix: MixState): string {
  const mixedStems = findMixedStems(mix);
  const mutedStems = STEM_KINDS.filter(kind => !mixedStems.includes(kind));
  if (mutedStems.length === 0) {
    return findMixPreset(mix) === FULL_MIX_PRESET
      ? 'The whole song'
      : 'Your levels';
  }
  return mixedStems.length < mutedStems.length
    ? `Only ${formatStemList(mixedStems)}`
    : `Your levels, with ${formatStemList(mutedStems)} muted`;
}

/** Says what the exported mix contains. */
export function describeMix(mix: MixState): string {
  if (findMixedStems(mix).length === 0) {
    return 'Silent. Turn it up in the player first.';
  }
  return joinDetails([
    describeBalance(mix),
    mix.masterVolume < MAX_VOLUME ? `${mix.masterVolume}% volume` : null,
    mix.speed !== 1 ? 'original speed' : null,
  ]);
}
