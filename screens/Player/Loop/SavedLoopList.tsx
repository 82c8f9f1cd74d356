import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { RowLabel } from '../../../components/RowLabel';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { getLoopRange, type LoopRange } from '../../../model/loop';
import type { SavedLoop } from '../../../model/mix';
import { CONTROL_RADIUS } from '../../../theme/metrics';
import { Row, Text } from '../../../theme/primitives';
import { useMixSelector } from '../mixHooks';
import { formatLoopRange } from '../playerText';

interface SavedLoopListProps {
  songId: string;
  onSave: (range: LoopRange) => void;
  onRecall: (loop: SavedLoop) => void;
  onDelete: (loop: SavedLoop) => void;
}

export function SavedLoopList({
  songId,
  onSave,
  onRecall,
  onDelete,
}: SavedLoopListProps): ReactElement {
  const savedLoops = useMixSelector(songId, mix => mix.savedLoops);
  const range = useMixSelector(songId, getLoopRange);
  const isCurrent = (loop: SavedLoop): boolean =>
    loop.startMs === range?.startMs && loop.endMs === range.endMs;

  return (
    <Section label="Saved loops">
      {savedLoops.length === 0 && (
        <Text $variant="detail" $color="textSecondary">
          None yet. Set a loop and save it, to come back to that passage later.
        </Text>
      )}
      {savedLoops.map(loop => (
        <Item key={loop.id} $isCurrent={isCurrent(loop)}>
          <RecallButton
            aria-label={`${loop.name}, ${formatLoopRange(loop)}`}
            onPress={() => onRecall(loop)}
          >
            <Icon
              name={isCurrent(loop) ? 'bookmark' : 'bookmark-outline'}
              size={20}
              color={isCurrent(loop) ? 'warning' : 'textSecondary'}
            />
            <RowLabel label={loop.name} description={formatLoopRange(loop)} />
          </RecallButton>
          <IconButton
            aria-label={`Delete ${loop.name}`}
            icon="trash-can-outline"
            size={20}
            color="textSecondary"
            onPress={() => onDelete(loop)}
          />
        </Item>
      ))}
      {range && !savedLoops.some(isCurrent) && (
        <Button
          variant="secondary"
          isCompact
          icon="bookmark-plus-outline"
          label="Save this loop"
          onPress={() => onSave(range)}
        />
      )}
    </Section>
  );
}

const Item = styled(Row)<{ $isCurrent: boolean }>`
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme, $isCurrent }) =>
    theme.colors[$isCurrent ? 'warningSurface' : 'surfaceRaised']};
`;

const RecallButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 8px 0 8px 12px;
`;
