import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { Row } from '../../../theme/primitives';
import { DenseText } from '../CompactText';

export type PlotKind = 'waveform' | 'spectrogram';

const OPTIONS: { kind: PlotKind; label: string }[] = [
  { kind: 'waveform', label: 'Wave' },
  { kind: 'spectrogram', label: 'Spectrum' },
];

interface PlotSwitchProps {
  value: PlotKind;
  onChange: (kind: PlotKind) => void;
}

/** A segmented control that is drawn smaller than its touch targets. */
export function PlotSwitch({ value, onChange }: PlotSwitchProps): ReactElement {
  return (
    <Group role="radiogroup" aria-label="Timeline view">
      <Background />
      {OPTIONS.map(({ kind, label }) => (
        <Target
          key={kind}
          role="radio"
          aria-label={label}
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
        >
          <Pill $isSelected={kind === value}>
            <DenseText
              $variant="captionStrong"
              $color={kind === value ? 'textPrimary' : 'textSecondary'}
            >
              {label}
            </DenseText>
          </Pill>
        </Target>
      ))}
    </Group>
  );
}

const Group = styled(Row)`
  padding: 0 2px;
`;

const Background = styled.View`
  position: absolute;
  right: 0;
  left: 0;
  height: 30px;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Target = styled(Touchable)`
  justify-content: center;
  height: ${MIN_TOUCH_SIZE}px;
`;

const Pill = styled.View<{ $isSelected: boolean }>`
  justify-content: center;
  height: 26px;
  padding: 0 9px;
  border-radius: 8px;
  background-color: ${({ theme, $isSelected }) =>
    theme.colors[$isSelected ? 'border' : 'surface']};
`;
