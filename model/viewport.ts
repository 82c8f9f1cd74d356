import { clampValue } from './clamp';

export const MIN_SPAN_MS = 4000;
const MIN_SEEK_DISTANCE_MS = 1000;
/** The position of the playhead in a viewport that has just followed it. */
const FOLLOW_RATIO = 0.1;

/** The interval of a song that the timeline shows. */
export interface Viewport {
  startMs: number;
  spanMs: number;
}

/** Returns the position of timeMs in viewport: 0 at the left edge, 1 at the right edge. */
export function convertTimeToRatio(viewport: Viewport, timeMs: number): number {
  'worklet';
  return (timeMs - viewport.startMs) / viewport.spanMs;
}

/** Returns the time at ratio of the viewport's width. ratio is clamped to [0, 1]. */
export function convertRatioToTime(viewport: Viewport, ratio: number): number {
  'worklet';
  return viewport.startMs + clampValue(ratio, 0, 1) * viewport.spanMs;
}

export function isTimeVisible(viewport: Viewport, timeMs: number): boolean {
  'worklet';
  const ratio = convertTimeToRatio(viewport, timeMs);
  return ratio >= 0 && ratio <= 1;
}

/** Returns the viewport that shows anchor.timeMs at anchor.ratio, as far as the song's ends allow. */
export function createViewport(
  anchor: { timeMs: number; ratio: number },
  requestedSpanMs: number,
  durationMs: number,
): Viewport {
  'worklet';
  const spanMs = clampValue(
    Math.ceil(requestedSpanMs),
    MIN_SPAN_MS,
    durationMs,
  );
  const startMs = Math.round(anchor.timeMs - anchor.ratio * spanMs);
  return { startMs: clampValue(startMs, 0, durationMs - spanMs), spanMs };
}

/** Magnifies by factor, centred on the playhead if that is visible. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  positionMs: number,
  durationMs: number,
): Viewport {
  const timeMs = isTimeVisible(viewport, positionMs)
    ? positionMs
    : convertRatioToTime(viewport, 0.5);
  return createViewport(
    { timeMs, ratio: 0.5 },
    viewport.spanMs / factor,
    durationMs,
  );
}

/**
 * Returns the viewport after the playhead has moved from previousMs to positionMs. It moves when
 * the playhead leaves it or seeks outside it, so a viewport that was scrolled away stays there.
 */
export function followPlayhead(
  viewport: Viewport,
  previousMs: number,
  positionMs: number,
  durationMs: number,
): Viewport {
  'worklet';
  const isSeek = Math.abs(positionMs - previousMs) >= MIN_SEEK_DISTANCE_MS;
  const shouldFollow =
    !isTimeVisible(viewport, positionMs) &&
    (isSeek || isTimeVisible(viewport, previousMs));
  const anchor = { timeMs: positionMs, ratio: FOLLOW_RATIO };
  return shouldFollow
    ? createViewport(anchor, viewport.spanMs, durationMs)
    : viewport;
}
