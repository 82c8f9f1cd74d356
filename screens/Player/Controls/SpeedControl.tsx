import type { ReactElement } from 'react';
import { Slider } from '../../../components/Slider';
import { DEFAULT_MIX, SPEED_RANGE } from '../../../model/mix';
import { Fill, Row } from '../../../theme/primitives';
import { CompactText } from '../CompactText';
import { useChangeMix, useIsSpeedLocked, useMixSelector } from '../mixHooks';
import { formatSpeed } from '../playerText';

export function SpeedControl({ songId }: { songId: string }): ReactElement {
  const changeMix = useChangeMix(songId);
  const currentSpeed = useMixSelector(songId, mix => mix.speed);
  const isTrainerOn = useMixSelector(songId, mix => mix.speedTrainerOn);
  const isLocked = useIsSpeedLocked();
  return (
    <Row $gap={12}>
      <CompactText
        aria-hidden
        $variant="detail"
        $color={isTrainerOn ? 'accent' : 'textSecondary'}
      >
        {isTrainerOn ? 'Trainer' : 'Speed'}
      </CompactText>
      <Fill>
        <Slider
          aria-label="Speed"
          range={SPEED_RANGE}
          value={currentSpeed}
          defaultValue={DEFAULT_MIX.speed}
          formatValue={formatSpeed}
          disabled={isLocked}
          onChange={speed => changeMix({ speed, speedTrainerOn: false })}
        />
      </Fill>
    </Row>
  );
}
