import type { ReactElement } from 'react';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ToggleRow } from '../../../components/ToggleRow';
import { useTransport } from '../../../contexts/playbackHooks';
import {
  countLoopBars,
  createBarLoop,
  LOOP_EDGES,
  snapLoop,
} from '../../../model/loop';
import type { Song } from '../../../model/song';
import { useAppDispatch } from '../../../store/hooks';
import { startLoop } from '../../../store/mixesSlice';
import { Fill, Row } from '../../../theme/primitives';
import { useChangeMix, useMixSelector } from '../mixHooks';
import {
  EDGE_LABELS,
  EDGE_LETTERS,
  formatBarCount,
  formatPreciseTime,
} from '../playerText';
import { Stepper } from './Stepper';
import { useLoop } from './useLoop';

const EDGE_STEP_MS = 100;
const BAR_OPTIONS = [1, 2, 4, 8].map(barCount => ({
  value: barCount,
  label: formatBarCount(barCount),
}));

/** Sets the loop's edges in small steps, on beats or by whole bars. */
export function LoopEditor({ song }: { song: Song }): ReactElement {
  const { id: songId, durationMs } = song;
  const dispatch = useAppDispatch();
  const changeMix = useChangeMix(songId);
  const transport = useTransport();
  const { range, beatTimesMs, downbeatTimesMs, setRange, stepEdge } =
    useLoop(song);
  const isSnapOn = useMixSelector(songId, mix => mix.loopSnapOn);
  const hasBeats = beatTimesMs.length > 0;
  const hasBars = downbeatTimesMs.length > 0;

  function loopBars(barCount: number): void {
    const positionMs = transport.getPositionMs();
    dispatch(
      startLoop(
        songId,
        createBarLoop(downbeatTimesMs, positionMs, barCount, durationMs),
      ),
    );
  }

  function setSnapOn(loopSnapOn: boolean): void {
    changeMix({ loopSnapOn });
    if (loopSnapOn && range) {
      setRange(snapLoop(range, { durationMs, snapTimesMs: beatTimesMs }));
    }
  }

  return (
    <>
      {range && (
        <Row $gap={8}>
          {LOOP_EDGES.map(edge => (
            <Fill key={edge}>
              <Section label={`${EDGE_LETTERS[edge]} · ${EDGE_LABELS[edge]}`}>
                <Stepper
                  label={EDGE_LABELS[edge]}
                  valueText={formatPreciseTime(range[edge])}
                  canDecrease={range[edge] > 0}
                  canIncrease={range[edge] < durationMs}
                  onStep={direction => stepEdge(edge, direction * EDGE_STEP_MS)}
                />
              </Section>
            </Fill>
          ))}
        </Row>
      )}
      <Section
        label="Loop these bars, from the playhead"
        hint={
          hasBars
            ? undefined
            : 'No bars were detected. Set the loop with the A and B buttons.'
        }
      >
        <SegmentedControl
          aria-label="Loop these bars"
          options={BAR_OPTIONS}
          value={(range && countLoopBars(range, downbeatTimesMs)) ?? 0}
          disabled={!hasBars}
          onChange={loopBars}
        />
      </Section>
      <ToggleRow
        label="Snap to beats"
        description={
          hasBeats ? 'A and B land on the nearest beat' : 'Tempo not detected'
        }
        isOn={isSnapOn && hasBeats}
        disabled={!hasBeats}
        onChange={setSnapOn}
      />
    </>
  );
}
