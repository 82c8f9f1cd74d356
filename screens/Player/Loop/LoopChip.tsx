import type { ReactElement } from 'react';
import { usePlaybackState } from '../../../contexts/playbackHooks';
import { Chip } from '../Chip';
import { useMixSelector } from '../mixHooks';
import type { ToolChipProps } from '../toolProps';
import { useLoop } from './useLoop';

export function LoopChip({ song, onPress }: ToolChipProps): ReactElement {
  const loop = useLoop(song);
  const repetition = usePlaybackState(state => state.trainerRepetition);
  const activeTrainer = useMixSelector(song.id, mix =>
    mix.speedTrainerOn ? mix.speedTrainer : null,
  );
  const activeValue = activeTrainer
    ? `${repetition}/${activeTrainer.repetitionCount}`
    : 'On';
  return (
    <Chip
      label="Loop"
      icon={activeTrainer ? 'trending-up' : 'repeat'}
      value={loop.isOn ? activeValue : 'Off'}
      tone={loop.isOn ? 'warning' : undefined}
      onPress={onPress}
      onLongPress={() => loop.setIsOn(!loop.isOn)}
    />
  );
}
