import { formatTime } from '../../model/format';
import type { LoopEdge, LoopRange } from '../../model/loop';

export const EDGE_LETTERS: Record<LoopEdge, string> = {
  startMs: 'A',
  endMs: 'B',
};

export const EDGE_LABELS: Record<LoopEdge, string> = {
  startMs: 'Loop start',
  endMs: 'Loop end',
};

/** Formats a position with tenths of a second, as "1:16.4". */
export function formatPreciseTime(timeMs: number): string {
  return `${formatTime(timeMs)}.${Math.floor(timeMs / 100) % 10}`;
}

export function formatLoopRange({ startMs, endMs }: LoopRange): string {
  return `${formatPreciseTime(startMs)} to ${formatPreciseTime(endMs)}`;
}

export function formatSpeed(speed: number): string {
  return `${speed.toFixed(2)}×`;
}

export function formatVolume(volume: number): string {
  return `${volume}%`;
}

export function formatBarCount(barCount: number): string {
  return barCount === 1 ? '1 bar' : `${barCount} bars`;
}
