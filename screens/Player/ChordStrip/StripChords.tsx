import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ChordDiagram } from '../../../components/chords/ChordDiagram';
import { ChordProgress } from '../../../components/chords/ChordProgress';
import { ChordSymbol } from '../../../components/chords/ChordSymbol';
import { useChordIndexes } from '../../../components/chords/useChordIndexes';
import type { Chart, ChartChord } from '../../../model/chords/chart';
import { describeChord, describeVoicing } from '../../../model/chords/speech';
import { SILENT_VOICINGS } from '../../../model/chords/voicing';
import { Fill, Row, Text } from '../../../theme/primitives';
import { COMPACT_METRICS, REGULAR_METRICS } from './stripMetrics';

const UPCOMING_CHORD_COUNT = 3;
/** Width that the Chords link takes in the top right corner. */
const LINK_WIDTH = 68;

function describeStrip(
  current: ChartChord | undefined,
  upcoming: ChartChord[],
  capoFret: number,
): string {
  const upcomingNames = upcoming.map(chord => describeChord(chord.symbol));
  return [
    ...(current
      ? [
          `Now: ${describeChord(current.symbol)}`,
          describeVoicing(current.voicing),
        ]
      : ['No chord']),
    ...(upcoming.length > 0 ? [`Next: ${upcomingNames.join(', ')}`] : []),
    ...(capoFret > 0 ? [`Capo on fret ${capoFret}`] : []),
  ].join('. ');
}

interface StripChordsProps {
  chart: Chart;
  isCompact: boolean;
}

/** The part of the strip that follows playback. It renders once per chord change. */
export function StripChords({
  chart: { chords, instrument, capoFret },
  isCompact,
}: StripChordsProps): ReactElement {
  const metrics = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const { currentIndex, nextIndex } = useChordIndexes(chords);
  const current: ChartChord | undefined = chords[currentIndex];
  const upcoming = chords.slice(nextIndex, nextIndex + UPCOMING_CHORD_COUNT);
  return (
    <Container
      accessible
      role="img"
      aria-label={describeStrip(current, upcoming, capoFret)}
      $gap={isCompact ? 8 : 12}
      $paddingLeft={
        current?.voicing === null || instrument === 'piano' ? 10 : 2
      }
    >
      <ChordDiagram
        voicing={current ? current.voicing : SILENT_VOICINGS[instrument]}
        height={metrics.diagramHeights[instrument]}
        timing={current ? 'current' : 'past'}
      />
      <Body $isCompact={isCompact} $gap={isCompact ? 12 : 5}>
        <Current $isCompact={isCompact}>
          <CurrentName $isCompact={isCompact}>
            {current ? (
              <ChordSymbol
                symbol={current.symbol}
                fontSize={metrics.currentFontSize}
              />
            ) : (
              <Text
                $variant={isCompact ? 'bodyStrong' : 'headline'}
                $color="textSecondary"
                allowFontScaling={false}
              >
                No chord
              </Text>
            )}
          </CurrentName>
          <ChordProgress
            startMs={current?.startMs ?? chords[nextIndex - 1]?.endMs ?? 0}
            endMs={current?.endMs ?? upcoming[0]?.startMs ?? Infinity}
          />
        </Current>
        <Upcoming $isCompact={isCompact} $gap={8}>
          {upcoming.map((chord, index) => (
            <UpcomingSlot key={chord.startMs}>
              <ChordSymbol
                symbol={chord.symbol}
                fontSize={metrics.upcomingFontSize}
                color={index === 0 ? 'textPrimary' : 'textSecondary'}
              />
            </UpcomingSlot>
          ))}
        </Upcoming>
      </Body>
    </Container>
  );
}

const Container = styled(Row)<{ $paddingLeft: number }>`
  padding: 0 14px 0 ${({ $paddingLeft }) => $paddingLeft}px;
`;

/** The upcoming chords stand below the current one, or beside it in the compact strip. */
const Body = styled(Fill)<{ $isCompact: boolean }>`
  ${({ $isCompact }) => $isCompact && 'flex-direction: row;'}
`;

const Current = styled.View<{ $isCompact: boolean }>`
  ${({ $isCompact }) => $isCompact && 'width: 36%;'}
`;

const CurrentName = styled(Row)<{ $isCompact: boolean }>`
  height: ${({ $isCompact }) => ($isCompact ? 38 : 45)}px;
  padding-right: ${({ $isCompact }) => ($isCompact ? 0 : LINK_WIDTH)}px;
`;

const Upcoming = styled(Row)<{ $isCompact: boolean }>`
  height: 26px;
  ${({ $isCompact }) => $isCompact && 'flex: 1; margin-top: 20px;'}
`;

const UpcomingSlot = styled(Row)`
  flex-shrink: 1;
  min-width: 24%;
`;
