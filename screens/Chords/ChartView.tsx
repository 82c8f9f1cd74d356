import { type ReactElement, useCallback, useState } from 'react';
import styled from 'styled-components/native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { INSTRUMENT_OPTIONS } from '../../components/segmentOptions';
import { useTransport } from '../../contexts/playbackHooks';
import type { Chart, ChartChord } from '../../model/chords/chart';
import { findChordIndex } from '../../model/chords/timeline';
import type { Song } from '../../model/song';
import { chordOptionsChanged } from '../../store/chordOptionsSlice';
import { useAppDispatch } from '../../store/hooks';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { ChordsTransport } from './ChordsTransport';
import { LoopPrompt } from './LoopPrompt';
import { ChordSheet } from './sheets/ChordSheet';
import { Timeline } from './Timeline/Timeline';
import { useChordLoop } from './useChordLoop';

interface ChartViewProps {
  song: Song;
  chart: Chart;
}

/** The instrument switch, timeline and transport of a song that has chords. */
export function ChartView({ song, chart }: ChartViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const { seek } = useTransport();
  const loop = useChordLoop(song.id);
  const { isSelecting, selectChord } = loop;
  const [isFollowing, setIsFollowing] = useState(true);
  // A time, because a correction or a chosen voicing replaces the chord objects.
  const [openChordMs, setOpenChordMs] = useState<number | null>(null);
  const openChord =
    openChordMs !== null &&
    chart.chords[findChordIndex(chart.chords, openChordMs)];

  const pressChord = useCallback(
    (chord: ChartChord) => {
      const positionMs = isSelecting
        ? selectChord(chord)?.startMs
        : chord.startMs;
      if (positionMs !== undefined) {
        seek(positionMs);
        setIsFollowing(true);
      }
    },
    [isSelecting, selectChord, seek],
  );
  const openChordSheet = useCallback(
    (chord: ChartChord) => setOpenChordMs(chord.startMs),
    [],
  );

  return (
    <>
      <TopBar>
        {isSelecting ? (
          <LoopPrompt
            hasFirstChord={loop.range !== null}
            onCancel={loop.cancelSelection}
          />
        ) : (
          <SegmentedControl
            aria-label="Instrument"
            options={INSTRUMENT_OPTIONS}
            value={chart.instrument}
            onChange={instrument =>
              dispatch(
                chordOptionsChanged({
                  songId: song.id,
                  changes: { instrument },
                }),
              )
            }
          />
        )}
      </TopBar>
      <Timeline
        chords={chart.chords}
        loopRange={loop.range}
        isFollowing={isFollowing}
        isSelecting={isSelecting}
        onFollowingChange={setIsFollowing}
        onChordPress={pressChord}
        onMorePress={openChordSheet}
      />
      <ChordsTransport song={song} loop={loop} />
      {openChord && (
        <ChordSheet
          song={song}
          chart={chart}
          chord={openChord}
          onLoopPress={() => {
            loop.startSelection(openChord);
            setOpenChordMs(null);
          }}
          onClose={() => setOpenChordMs(null)}
        />
      )}
    </>
  );
}

const TopBar = styled.View`
  padding: 2px ${SCREEN_MARGIN}px 10px;
`;
