import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/themes';

interface ProgressBarProps {
  'aria-label': string;
  percent: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  'aria-label': label,
  percent,
  color = 'accent',
  height = 4,
}: ProgressBarProps): ReactElement {
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      $height={height}
    >
      <Indicator $color={color} style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  border-radius: ${({ $height }) => $height / 2}px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Indicator = styled.View<{ $color: ColorName }>`
  height: 100%;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
