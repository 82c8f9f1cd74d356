/** Interpolates the playback position between measurements. */
export interface PlaybackClock {
  /** The position until timestampMs. */
  positionMs: number;
  /** The value of Date.now() from which the position advances; it may be in the future. */
  timestampMs: number;
  /** 0 while the players are paused. */
  rate: number;
}

export function createStoppedClock(positionMs: number): PlaybackClock {
  return { positionMs, timestampMs: 0, rate: 0 };
}

export function getClockPositionMs(
  clock: PlaybackClock,
  timestampMs: number,
): number {
  const elapsedMs = Math.max(timestampMs - clock.timestampMs, 0);
  return clock.positionMs + elapsedMs * clock.rate;
}

/** Returns when the audio of a running clock passes positionMs. */
export function getClockTimestampMs(
  clock: PlaybackClock,
  positionMs: number,
): number {
  return clock.timestampMs + (positionMs - clock.positionMs) / clock.rate;
}
