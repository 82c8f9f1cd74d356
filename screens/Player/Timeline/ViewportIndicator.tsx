import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Viewport } from '../../../model/viewport';

const MIN_THUMB_WIDTH = 12;

interface ViewportIndicatorProps {
  viewport: Viewport;
  durationMs: number;
  width: number;
}

/** A scroll bar above a zoomed timeline. viewport.spanMs must be less than durationMs. */
export function ViewportIndicator({
  viewport: { startMs, spanMs },
  durationMs,
  width,
}: ViewportIndicatorProps): ReactElement {
  const thumbWidth = Math.max((spanMs / durationMs) * width, MIN_THUMB_WIDTH);
  const left = (startMs / (durationMs - spanMs)) * (width - thumbWidth);
  return (
    <Track>
      <Thumb style={{ left, width: thumbWidth }} />
    </Track>
  );
}

const Track = styled.View`
  position: absolute;
  top: -7px;
  right: 0;
  left: 0;
  border-radius: 1px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Thumb = styled.View`
  height: 2px;
  border-radius: 1px;
  background-color: ${({ theme }) => theme.colors.textSecondary};
`;
