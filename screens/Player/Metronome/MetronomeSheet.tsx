import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Sheet } from '../../../components/Sheet';
import { Toggle } from '../../../components/Toggle';
import { usePlaybackState } from '../../../contexts/playbackHooks';
import { formatBpm } from '../../../model/format';
import { Text } from '../../../theme/primitives';
import { useChangeMix, useMixSelector } from '../mixHooks';
import type { ToolSheetProps } from '../toolProps';
import { MetronomeSettings } from './MetronomeSettings';

function describeTempo(bpm: number | null, speed: number): string {
  if (bpm === null) {
    return 'Tempo not detected';
  }
  return speed === 1
    ? formatBpm(bpm)
    : `${formatBpm(bpm * speed)} at this speed · song is ${Math.round(bpm)}`;
}

export function MetronomeSheet({
  song,
  onClose,
}: ToolSheetProps): ReactElement {
  const changeMix = useChangeMix(song.id);
  const status = usePlaybackState(state => state.metronomeStatus);
  const { metronomeOn, speed } = useMixSelector(song.id, mix => mix);
  const hasTempo = song.bpm !== null;
  return (
    <Sheet
      title="Metronome"
      subtitle={
        status === 'loading'
          ? 'Loading the clicks…'
          : describeTempo(song.bpm, speed)
      }
      accessory={
        <Toggle
          aria-label="Metronome"
          isOn={metronomeOn && hasTempo}
          disabled={!hasTempo}
          onChange={isOn => changeMix({ metronomeOn: isOn })}
        />
      }
      onClose={onClose}
    >
      {status === 'failed' && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title="The metronome couldn't load"
          message="Check that your phone has free space, then switch it on again."
        />
      )}
      {hasTempo ? (
        <MetronomeSettings song={song} />
      ) : (
        <Text $color="textSecondary">
          The metronome and the count-in need a regular beat, and none was found
          in this song. You can still change its speed and loop it.
        </Text>
      )}
    </Sheet>
  );
}
