import type { ReactElement } from 'react';
import { Chip } from '../Chip';
import { useMixSelector } from '../mixHooks';
import { formatVolume } from '../playerText';
import type { ToolChipProps } from '../toolProps';

export function MasterChip({ song, onPress }: ToolChipProps): ReactElement {
  const volume = useMixSelector(song.id, mix => mix.masterVolume);
  return (
    <Chip
      label="Master"
      icon={volume === 0 ? 'volume-off' : 'volume-high'}
      value={formatVolume(volume)}
      tone={volume === 0 ? 'warning' : undefined}
      onPress={onPress}
    />
  );
}
