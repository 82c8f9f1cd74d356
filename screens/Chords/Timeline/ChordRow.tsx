import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { ChordDiagram } from '../../../components/chords/ChordDiagram';
import { ChordProgress } from '../../../components/chords/ChordProgress';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import type { ChartChord } from '../../../model/chords/chart';
import { describeChord, describeVoicing } from '../../../model/chords/speech';
import {
  type ChordTiming,
  type LoopMarks,
} from '../../../model/chords/timeline';
import { formatTime } from '../../../model/format';
import { PANEL_RADIUS, SCREEN_MARGIN } from '../../../theme/metrics';
import type { ColorName } from '../../../theme/themes';
import { ChordLabels } from './ChordLabels';
import { EXPANDED_ROW_HEIGHT, ROW_GAP, ROW_HEIGHT } from './rowLayout';

const DIAGRAM_HEIGHTS = { guitar: 84, piano: 68 };
const EXPANDED_DIAGRAM_HEIGHTS = { guitar: 136, piano: 92 };
const BORDER_WIDTH = 2;
const PADDING = 16;
const CONTENT_INSET = SCREEN_MARGIN + BORDER_WIDTH + PADDING;

interface ChordRowProps extends LoopMarks {
  chord: ChartChord;
  timing: ChordTiming;
  isExpanded: boolean;
  onPress: (chord: ChartChord) => void;
  onMorePress: (chord: ChartChord) => void;
}

function ChordRowView({
  chord,
  timing,
  isExpanded,
  isInLoop,
  isLoopStart,
  isLoopEnd,
  onPress,
  onMorePress,
}: ChordRowProps): ReactElement {
  const isCurrent = timing === 'current';
  const windowWidth = useWindowDimensions().width;
  const instrument = chord.voicing?.instrument ?? 'guitar';
  const isStacked = isExpanded && instrument === 'piano';
  const diagramHeights = isExpanded
    ? EXPANDED_DIAGRAM_HEIGHTS
    : DIAGRAM_HEIGHTS;
  const idleColor = isInLoop ? 'warningSurface' : 'surface';
  const name = `${describeChord(chord.symbol)} at ${formatTime(chord.startMs)}`;
  const label = [
    isCurrent ? `Now: ${name}` : name,
    ...(chord.isCorrected ? ['Corrected'] : []),
    ...(isInLoop ? ['In the loop'] : []),
    describeVoicing(chord.voicing),
  ].join('. ');
  return (
    <Card
      $height={isExpanded ? EXPANDED_ROW_HEIGHT : ROW_HEIGHT}
      $background={isCurrent ? 'accentSurface' : idleColor}
      $border={isCurrent ? 'accent' : idleColor}
    >
      <SeekTarget
        aria-label={label}
        $isStacked={isStacked}
        $isExpanded={isExpanded}
        onPress={() => onPress(chord)}
      >
        <ChordLabels
          chord={chord}
          isLoopStart={isLoopStart}
          isLoopEnd={isLoopEnd}
          fontSize={isExpanded ? 46 : 30}
          isDimmed={timing === 'past'}
          isInline={isStacked}
        />
        <ChordDiagram
          voicing={chord.voicing}
          height={diagramHeights[instrument]}
          width={isStacked ? windowWidth - 2 * CONTENT_INSET : undefined}
          timing={timing}
        />
        {isExpanded && (
          <ProgressSlot>
            <ChordProgress startMs={chord.startMs} endMs={chord.endMs} />
          </ProgressSlot>
        )}
      </SeekTarget>
      <MoreButton
        icon="dots-vertical"
        size={20}
        color="textSecondary"
        aria-label={`More for ${name}`}
        onPress={() => onMorePress(chord)}
      />
    </Card>
  );
}

export const ChordRow = memo(ChordRowView);

const Card = styled.View<{
  $height: number;
  $background: ColorName;
  $border: ColorName;
}>`
  height: ${({ $height }) => $height}px;
  margin: 0 ${SCREEN_MARGIN}px ${ROW_GAP}px;
  border: ${BORDER_WIDTH}px solid
    ${({ theme, $border }) => theme.colors[$border]};
  border-radius: ${PANEL_RADIUS}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const SeekTarget = styled(Touchable)<{
  $isStacked: boolean;
  $isExpanded: boolean;
}>`
  flex: 1;
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: ${({ $isStacked }) => ($isStacked ? 'flex-start' : 'center')};
  column-gap: 8px;
  padding-top: ${({ $isExpanded }) => ($isExpanded ? 6 : 0)}px;
  padding-right: ${({ $isStacked }) => ($isStacked ? PADDING : 38)}px;
  padding-bottom: ${({ $isExpanded }) => ($isExpanded ? 22 : 0)}px;
  padding-left: ${PADDING}px;
`;

const ProgressSlot = styled.View`
  position: absolute;
  right: ${PADDING}px;
  bottom: 10px;
  left: ${PADDING}px;
`;

const MoreButton = styled(IconButton)`
  position: absolute;
  top: 4px;
  right: 0;
`;
