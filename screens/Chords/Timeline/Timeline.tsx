import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { useChordIndexes } from '../../../components/chords/useChordIndexes';
import type { ChartChord } from '../../../model/chords/chart';
import { getChordTiming, getLoopMarks } from '../../../model/chords/timeline';
import type { LoopRange } from '../../../model/loop';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { Fill } from '../../../theme/primitives';
import { ChordRow } from './ChordRow';
import { getRowLayout } from './rowLayout';
import { useFollowRow } from './useFollowRow';

const FOLLOW_BUTTON_MARGIN = 12;

interface TimelineProps {
  chords: ChartChord[];
  loopRange: LoopRange | null;
  isFollowing: boolean;
  /** While chords are chosen for a loop, no row moves under the finger. */
  isSelecting: boolean;
  onFollowingChange: (isFollowing: boolean) => void;
  onChordPress: (chord: ChartChord) => void;
  onMorePress: (chord: ChartChord) => void;
}

export function Timeline({
  chords,
  loopRange,
  isFollowing,
  isSelecting,
  onFollowingChange,
  onChordPress,
  onMorePress,
}: TimelineProps): ReactElement {
  const { currentIndex, nextIndex } = useChordIndexes(chords);
  const expandedIndex = isSelecting ? -1 : currentIndex;
  const followProps = useFollowRow<ChartChord>(
    currentIndex >= 0 ? currentIndex : nextIndex,
    chords.length,
    isFollowing && !isSelecting,
    () => onFollowingChange(false),
  );
  return (
    <Fill>
      <FlatList
        {...followProps}
        testID="chord-timeline"
        data={chords}
        keyExtractor={chord => String(chord.startMs)}
        getItemLayout={(_, index) => getRowLayout(index, expandedIndex)}
        maxToRenderPerBatch={2}
        windowSize={5}
        ListFooterComponent={FollowButtonClearance}
        renderItem={({ item, index }) => {
          const loopMarks = getLoopMarks(item, loopRange);
          return (
            <ChordRow
              {...loopMarks}
              isLoopEnd={loopMarks.isLoopEnd && !isSelecting}
              chord={item}
              timing={getChordTiming(index, currentIndex, nextIndex)}
              isExpanded={index === expandedIndex}
              onPress={onChordPress}
              onMorePress={onMorePress}
            />
          );
        }}
      />
      {!isFollowing && !isSelecting && (
        <FollowButton
          isCompact
          icon="crosshairs-gps"
          label="Back to current chord"
          onPress={() => onFollowingChange(true)}
        />
      )}
    </Fill>
  );
}

const FollowButton = styled(Button)`
  position: absolute;
  bottom: ${FOLLOW_BUTTON_MARGIN}px;
  align-self: center;
  border-radius: ${MIN_TOUCH_SIZE / 2}px;
`;

const FollowButtonClearance = styled.View`
  height: ${MIN_TOUCH_SIZE + FOLLOW_BUTTON_MARGIN}px;
`;
