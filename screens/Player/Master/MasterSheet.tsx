import type { ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
import { Slider } from '../../../components/Slider';
import { DEFAULT_MIX, VOLUME_RANGE } from '../../../model/mix';
import { useChangeMix, useMixSelector } from '../mixHooks';
import { formatVolume } from '../playerText';
import type { ToolSheetProps } from '../toolProps';

export function MasterSheet({ song, onClose }: ToolSheetProps): ReactElement {
  const changeMix = useChangeMix(song.id);
  const volume = useMixSelector(song.id, mix => mix.masterVolume);
  return (
    <Sheet
      title="Master"
      subtitle="The volume of the stems and the metronome"
      onClose={onClose}
    >
      <Slider
        aria-label="Master volume"
        isContinuous
        range={VOLUME_RANGE}
        value={volume}
        defaultValue={DEFAULT_MIX.masterVolume}
        formatValue={formatVolume}
        onChange={masterVolume => changeMix({ masterVolume })}
      />
    </Sheet>
  );
}
