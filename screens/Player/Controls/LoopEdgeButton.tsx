import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Touchable } from '../../../components/Touchable';
import { formatTime } from '../../../model/format';
import type { LoopEdge } from '../../../model/loop';
import type { Song } from '../../../model/song';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { CompactText } from '../CompactText';
import { useLoop } from '../Loop/useLoop';
import { EDGE_LABELS, EDGE_LETTERS } from '../playerText';

const UNSET_CAPTIONS: Record<LoopEdge, string> = {
  startMs: 'Set start',
  endMs: 'Set end',
};

interface LoopEdgeButtonProps {
  song: Song;
  edge: LoopEdge;
}

/** The A or B button, which sets that edge of the loop to the playback position. */
export function LoopEdgeButton({
  song,
  edge,
}: LoopEdgeButtonProps): ReactElement {
  const { range, isOn, markEdge } = useLoop(song);
  return (
    <Container
      aria-label={`Set ${EDGE_LABELS[edge].toLowerCase()}`}
      onPress={() => markEdge(edge)}
    >
      <CompactText
        $variant="headline"
        $color={isOn ? 'warning' : 'textPrimary'}
      >
        {EDGE_LETTERS[edge]}
      </CompactText>
      <CompactText $variant="caption" $color="textSecondary">
        {range ? formatTime(range[edge]) : UNSET_CAPTIONS[edge]}
      </CompactText>
    </Container>
  );
}

const Container = styled(Touchable)`
  align-items: center;
  justify-content: center;
  min-width: 64px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;
