import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { isStemAudible } from '../../../model/mix';
import type { StemKind } from '../../../model/stem';
import { useAppDispatch } from '../../../store/hooks';
import {
  muteToggled,
  soloToggled,
  stemVolumeChanged,
} from '../../../store/mixesSlice';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { useMixSelector } from '../mixHooks';
import { Fader } from './Fader';
import { StemSwitch } from './StemSwitch';

interface StemRowProps {
  songId: string;
  kind: StemKind;
}

export function StemRow({ songId, kind }: StemRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const stem = useMixSelector(songId, mix => ({
    volume: mix.stemVolumes[kind],
    isMuted: mix.mutes.includes(kind),
    isSolo: mix.solo === kind,
    isAudible: isStemAudible(mix, kind),
  }));
  return (
    <Container>
      <Fader
        songId={songId}
        kind={kind}
        volume={stem.volume}
        isAudible={stem.isAudible}
        onChange={volume =>
          dispatch(stemVolumeChanged({ songId, kind, volume }))
        }
      />
      <StemSwitch
        aria-label={`Mute ${kind}`}
        letter="M"
        color="textPrimary"
        isOn={stem.isMuted}
        onPress={() => dispatch(muteToggled({ songId, kind }))}
      />
      <StemSwitch
        aria-label={`Solo ${kind}`}
        letter="S"
        color="accent"
        isOn={stem.isSolo}
        onPress={() => dispatch(soloToggled({ songId, kind }))}
      />
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-grow: 1;
  gap: 4px;
  min-height: ${MIN_TOUCH_SIZE}px;
  max-height: 72px;
`;
