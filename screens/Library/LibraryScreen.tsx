import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { useAppSelector } from '../../store/hooks';
import { selectSongs } from '../../store/songs/songsSlice';
import { Screen } from '../../theme/primitives';
import type { ScreenProps } from '../routes';

export function LibraryScreen({
  navigation,
}: ScreenProps<'Library'>): ReactElement {
  const songs = useAppSelector(selectSongs);
  return (
    <Screen>
      <EmptyState
        illustration={<Logo size={128} />}
        title="Import a song to start"
        message="Split it into vocals, drums, bass, guitar, piano and the rest. Then mute your part, slow it down and play along."
      >
        <Button
          icon="plus"
          label="Import"
          onPress={() => navigation.navigate('Import')}
        />
        {songs.map(song => (
          <Button
            key={song.id}
            variant="secondary"
            label={song.title}
            onPress={() => navigation.navigate('Player', { songId: song.id })}
          />
        ))}
      </EmptyState>
    </Screen>
  );
}
