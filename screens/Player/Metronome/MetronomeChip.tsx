import type { ReactElement } from 'react';
import { usePlaybackState } from '../../../contexts/playbackHooks';
import { Chip, type ChipAppearance } from '../Chip';
import { useChangeMix, useMixSelector } from '../mixHooks';
import type { ToolChipProps } from '../toolProps';

export function MetronomeChip({ song, onPress }: ToolChipProps): ReactElement {
  const changeMix = useChangeMix(song.id);
  const status = usePlaybackState(state => state.metronomeStatus);
  const isOn = useMixSelector(song.id, mix => mix.metronomeOn);
  const speed = useMixSelector(song.id, mix => mix.speed);
  const chipProps = { label: 'Metronome', flex: 1.2, onPress };

  if (song.bpm === null) {
    return <Chip {...chipProps} value="No tempo" />;
  }
  const bpmText = String(Math.round(song.bpm * speed));
  const appearances: Record<typeof status, ChipAppearance> = {
    off: { value: 'Off', icon: 'metronome' },
    loading: { value: 'Loading', tone: 'warning', isBusy: true },
    on: { value: bpmText, icon: 'metronome', tone: 'accent' },
    failed: { value: 'Failed', icon: 'alert-circle-outline', tone: 'error' },
  };
  return (
    <Chip
      {...chipProps}
      {...appearances[status]}
      onLongPress={() => changeMix({ metronomeOn: !isOn })}
    />
  );
}
