import type { ReactElement } from 'react';
import { RowLabel } from '../../../components/RowLabel';
import { Sheet } from '../../../components/Sheet';
import { Toggle } from '../../../components/Toggle';
import type { SpeedTrainer } from '../../../model/mix';
import { getTrainerRanges } from '../../../model/trainerSettings';
import { type StepDirection, stepValue } from '../../../model/valueRange';
import { Column, Row } from '../../../theme/primitives';
import { useChangeMix, useIsSpeedLocked, useMixSelector } from '../mixHooks';
import { formatSpeed } from '../playerText';
import type { ToolSheetProps } from '../toolProps';
import { Stepper } from './Stepper';
import { TrainerProgress } from './TrainerProgress';
import { useLoop } from './useLoop';

interface TrainerField {
  name: keyof SpeedTrainer;
  label: string;
  formatValue: (value: number) => string;
}

const FIELDS: TrainerField[] = [
  { name: 'startSpeed', label: 'Start speed', formatValue: formatSpeed },
  { name: 'targetSpeed', label: 'Target speed', formatValue: formatSpeed },
  { name: 'repetitionCount', label: 'Repeats per step', formatValue: String },
];

export function TrainerSheet({ song, onClose }: ToolSheetProps): ReactElement {
  const changeMix = useChangeMix(song.id);
  const loop = useLoop(song);
  const isLocked = useIsSpeedLocked();
  const { trainer, isOn, speed } = useMixSelector(song.id, mix => ({
    trainer: mix.speedTrainer,
    isOn: mix.speedTrainerOn,
    speed: mix.speed,
  }));
  const ranges = getTrainerRanges(trainer);

  function setIsOn(speedTrainerOn: boolean): void {
    if (speedTrainerOn) {
      loop.setIsOn(true);
    }
    changeMix({ speedTrainerOn });
  }

  function stepField(name: keyof SpeedTrainer, direction: StepDirection): void {
    const value = stepValue(trainer[name], direction, ranges[name]);
    changeMix({ speedTrainer: { ...trainer, [name]: value } });
  }

  return (
    <Sheet
      title="Speed trainer"
      subtitle={
        isLocked
          ? 'Available when the metronome has loaded'
          : 'Speeds the loop up in steps of 0.05×'
      }
      accessory={
        <Toggle
          aria-label="Speed trainer"
          isOn={isOn}
          disabled={isLocked}
          onChange={setIsOn}
        />
      }
      onClose={onClose}
    >
      <TrainerProgress trainer={trainer} currentSpeed={isOn ? speed : null} />
      <Column $gap={8}>
        {FIELDS.map(({ name, label, formatValue }) => (
          <Row key={name} $gap={12}>
            <RowLabel label={label} />
            <Stepper
              label={label}
              valueText={formatValue(trainer[name])}
              canDecrease={!isLocked && trainer[name] > ranges[name].min}
              canIncrease={!isLocked && trainer[name] < ranges[name].max}
              onStep={direction => stepField(name, direction)}
            />
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}
