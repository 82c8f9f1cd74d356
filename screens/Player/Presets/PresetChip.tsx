import type { ReactElement } from 'react';
import { findMixPreset } from '../../../model/mixPresets';
import { Chip } from '../Chip';
import { useMixSelector } from '../mixHooks';
import type { ToolChipProps } from '../toolProps';

export function PresetChip({ song, onPress }: ToolChipProps): ReactElement {
  const preset = useMixSelector(song.id, findMixPreset);
  return (
    <Chip
      label="Mix"
      icon="tune-vertical"
      value={preset?.name ?? 'Custom'}
      flex={1.35}
      onPress={onPress}
    />
  );
}
