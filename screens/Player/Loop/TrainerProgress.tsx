import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { usePlaybackState } from '../../../contexts/playbackHooks';
import type { SpeedTrainer } from '../../../model/mix';
import { listTrainerSpeeds } from '../../../model/trainerSettings';
import { Column, NumericText, Row } from '../../../theme/primitives';
import { formatSpeed } from '../playerText';

const MIN_BAR_HEIGHT = 12;
const MAX_BAR_HEIGHT = 48;

interface TrainerProgressProps {
  trainer: SpeedTrainer;
  /** null while the trainer is off. */
  currentSpeed: number | null;
}

function describePlan(trainer: SpeedTrainer): string {
  const stepCount = listTrainerSpeeds(trainer).length - 1;
  const totalCount = stepCount * trainer.repetitionCount;
  const countText = totalCount === 1 ? '1 repeat' : `${totalCount} repeats`;
  return `Reaches ${formatSpeed(trainer.targetSpeed)} after ${countText}`;
}

function describeProgress(
  { targetSpeed, repetitionCount }: SpeedTrainer,
  speed: number,
  repetition: number,
): string {
  return speed >= targetSpeed
    ? `Target reached, playing at ${formatSpeed(speed)}`
    : `Repeat ${repetition} of ${repetitionCount} at ${formatSpeed(speed)}`;
}

/** One rising bar per speed, filled up to the current speed. */
export function TrainerProgress({
  trainer,
  currentSpeed,
}: TrainerProgressProps): ReactElement {
  const repetition = usePlaybackState(state => state.trainerRepetition);
  const speeds = listTrainerSpeeds(trainer);
  const heightStep = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / (speeds.length - 1);
  return (
    <Column $gap={8}>
      <Bars aria-hidden $gap={4}>
        {speeds.map((speed, index) => (
          <Bar
            key={speed}
            $isReached={currentSpeed !== null && speed <= currentSpeed}
            style={{ height: MIN_BAR_HEIGHT + index * heightStep }}
          />
        ))}
      </Bars>
      <NumericText $variant="bodyStrong">
        {currentSpeed === null
          ? describePlan(trainer)
          : describeProgress(trainer, currentSpeed, repetition)}
      </NumericText>
    </Column>
  );
}

const Bars = styled(Row)`
  align-items: flex-end;
`;

const Bar = styled.View<{ $isReached: boolean }>`
  flex: 1;
  border-radius: 4px;
  background-color: ${({ theme, $isReached }) =>
    theme.colors[$isReached ? 'accent' : 'border']};
`;
