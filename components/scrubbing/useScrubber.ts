import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { usePlayheadMs, useTransport } from '../../contexts/playbackHooks';

export interface Scrubber {
  /** The time under the finger; null outside a scrub. */
  scrubMs: SharedValue<number | null>;
  /** scrubMs during a scrub, otherwise the playback position. */
  displayedMs: DerivedValue<number>;
  /** Seeks to positionMs and ends the scrub. Not a worklet. */
  commitScrub: (positionMs: number) => void;
}

export function useScrubber(): Scrubber {
  const transport = useTransport();
  const playheadMs = usePlayheadMs();
  const scrubMs = useSharedValue<number | null>(null);
  const displayedMs = useDerivedValue(() => scrubMs.get() ?? playheadMs.get());

  function commitScrub(positionMs: number): void {
    transport.seek(Math.round(positionMs));
    scrubMs.set(null);
  }

  return { scrubMs, displayedMs, commitScrub };
}
