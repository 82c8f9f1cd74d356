import { useTransport } from '../../../contexts/playbackHooks';
import {
  createDefaultLoop,
  getLoopRange,
  type LoopConstraints,
  type LoopEdge,
  type LoopRange,
  markLoopEdge,
  stepLoopEdge,
} from '../../../model/loop';
import type { Song } from '../../../model/song';
import { useAppDispatch } from '../../../store/hooks';
import { startLoop } from '../../../store/mixesSlice';
import { useGetAnalysisQuery } from '../../../store/songFilesApi';
import { useChangeMix, useMixSelector } from '../mixHooks';

export interface Loop {
  /** null until a loop has been set. */
  range: LoopRange | null;
  isOn: boolean;
  constraints: LoopConstraints;
  beatTimesMs: number[];
  downbeatTimesMs: number[];
  setRange: (range: LoopRange) => void;
  /** Switching off keeps the playback position, and stops the speed trainer. */
  setIsOn: (isOn: boolean) => void;
  /** Sets edge to the playback position. Marking the end also switches the loop on. */
  markEdge: (edge: LoopEdge) => void;
  stepEdge: (edge: LoopEdge, deltaMs: number) => void;
}

/** Returns the song's loop and the operations that several controls perform on it. */
export function useLoop({ id: songId, durationMs }: Song): Loop {
  const dispatch = useAppDispatch();
  const changeMix = useChangeMix(songId);
  const transport = useTransport();
  const range = useMixSelector(songId, getLoopRange);
  const isOn = useMixSelector(songId, mix => mix.loopOn);
  const isSnapOn = useMixSelector(songId, mix => mix.loopSnapOn);
  const { beatTimesMs = [], downbeatTimesMs = [] } =
    useGetAnalysisQuery(songId).data ?? {};
  const constraints = { durationMs, snapTimesMs: isSnapOn ? beatTimesMs : [] };

  function setRange({ startMs, endMs }: LoopRange): void {
    changeMix({ loopStartMs: startMs, loopEndMs: endMs });
  }

  function setIsOn(shouldLoop: boolean): void {
    if (shouldLoop) {
      const positionMs = transport.getPositionMs();
      const newRange =
        range ?? createDefaultLoop(downbeatTimesMs, positionMs, durationMs);
      dispatch(startLoop(songId, newRange));
    } else {
      changeMix({ loopOn: false, speedTrainerOn: false });
    }
  }

  function markEdge(edge: LoopEdge): void {
    const positionMs = transport.getPositionMs();
    const newRange = markLoopEdge(range, edge, positionMs, constraints);
    if (edge === 'endMs') {
      dispatch(startLoop(songId, newRange));
    } else {
      setRange(newRange);
    }
  }

  function stepEdge(edge: LoopEdge, deltaMs: number): void {
    if (range) {
      setRange(stepLoopEdge(range, edge, deltaMs, constraints));
    }
  }

  return {
    range,
    isOn,
    constraints,
    beatTimesMs,
    downbeatTimesMs,
    setRange,
    setIsOn,
    markEdge,
    stepEdge,
  };
}
