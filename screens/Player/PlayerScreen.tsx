import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { useOpenSong, usePlaybackState } from '../../contexts/playbackHooks';
import { formatAccidentals, formatBpm, joinDetails } from '../../model/format';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { restartSong } from '../../store/songs/songCommands';
import { selectSong } from '../../store/songs/songsSlice';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Screen } from '../../theme/primitives';
import type { ScreenProps } from '../routes';
import { ChordStrip } from './ChordStrip/ChordStrip';
import { ControlPanel } from './Controls/ControlPanel';
import { LoadFailure } from './LoadFailure';
import { Mixer } from './Mixer/Mixer';
import { Timeline } from './Timeline/Timeline';

/** In a shorter window, the full-size layout leaves too little height for the six stems. */
const MIN_FULL_SIZE_HEIGHT = 830;

export function PlayerScreen({
  navigation,
  route,
}: ScreenProps<'Player'>): ReactElement | null {
  const { songId } = route.params;
  const dispatch = useAppDispatch();
  const song = useAppSelector(state => selectSong(state, songId));
  const hasFailed = usePlaybackState(state => state.status === 'failed');
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  useOpenSong(songId);

  function splitAgain(): void {
    dispatch(restartSong(songId));
    navigation.replace('Processing', { songId });
  }

  if (!song) {
    return null;
  }
  if (hasFailed) {
    return (
      <Screen>
        <Header title={song.title} />
        <LoadFailure onSplitAgain={splitAgain} />
      </Screen>
    );
  }
  return (
    <Screen edges={['top', 'left', 'right']}>
      <Header
        title={song.title}
        subtitle={joinDetails([
          song.key === null ? null : formatAccidentals(song.key),
          song.bpm === null ? null : formatBpm(song.bpm),
        ])}
        action={
          <IconButton
            icon="export-variant"
            aria-label="Export"
            onPress={() => navigation.navigate('Export', { songId })}
          />
        }
      />
      <Timeline song={song} height={isCompact ? 48 : 68} />
      <StripSlot>
        <ChordStrip songId={songId} isCompact={isCompact} />
      </StripSlot>
      <Mixer songId={songId} />
      <ControlPanel song={song} isCompact={isCompact} />
    </Screen>
  );
}

const StripSlot = styled.View`
  padding: 0 ${SCREEN_MARGIN}px;
`;
