import { type ReactElement, useEffect } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconBadge } from '../../components/IconBadge';
import { describeFailure } from '../../model/failures';
import { formatSourceInfo } from '../../model/importRules';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { restartSong } from '../../store/songs/songCommands';
import { selectSong } from '../../store/songs/songsSlice';
import { Screen } from '../../theme/primitives';
import type { ScreenProps } from '../routes';
import { ProgressView } from './ProgressView';

export function ProcessingScreen({
  navigation,
  route,
}: ScreenProps<'Processing'>): ReactElement | null {
  const { songId } = route.params;
  const dispatch = useAppDispatch();
  const song = useAppSelector(state => selectSong(state, songId));
  const isReady = song?.status === 'ready';

  useEffect(() => {
    if (isReady) {
      navigation.replace('Player', { songId });
    }
  }, [isReady, navigation, songId]);

  if (song === undefined) {
    return null;
  }
  return (
    <Screen>
      <Header title={song.title} subtitle={formatSourceInfo(song)} />
      {song.status === 'failed' ? (
        <EmptyState
          illustration={<IconBadge icon="alert-circle-outline" isError />}
          {...describeFailure(song.errorCode)}
        >
          <Button
            icon="refresh"
            label="Retry"
            onPress={() => dispatch(restartSong(songId))}
          />
        </EmptyState>
      ) : (
        <ProgressView song={song} />
      )}
    </Screen>
  );
}
