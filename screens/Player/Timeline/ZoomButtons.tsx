import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useTransport } from '../../../contexts/playbackHooks';
import {
  MIN_SPAN_MS,
  type Viewport,
  zoomViewport,
} from '../../../model/viewport';

const ZOOM_FACTOR = 4;

interface ZoomButtonsProps {
  viewport: Viewport;
  durationMs: number;
  onChange: (viewport: Viewport) => void;
}

export function ZoomButtons({
  viewport,
  durationMs,
  onChange,
}: ZoomButtonsProps): ReactElement {
  const transport = useTransport();

  function applyZoom(factor: number): void {
    const positionMs = transport.getPositionMs();
    onChange(zoomViewport(viewport, factor, positionMs, durationMs));
  }

  return (
    <>
      <IconButton
        aria-label="Zoom out"
        icon="magnify-minus-outline"
        size={22}
        color="textSecondary"
        disabled={viewport.spanMs >= durationMs}
        onPress={() => applyZoom(1 / ZOOM_FACTOR)}
      />
      <IconButton
        aria-label="Zoom in"
        icon="magnify-plus-outline"
        size={22}
        color="textSecondary"
        disabled={viewport.spanMs <= MIN_SPAN_MS}
        onPress={() => applyZoom(ZOOM_FACTOR)}
      />
    </>
  );
}
