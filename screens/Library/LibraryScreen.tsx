import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pickSourceFile } from '../../store/import/importCommands';
import { selectSongCount } from '../../store/songs/songsSlice';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Fill, Row, Screen, Text } from '../../theme/primitives';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { ScreenProps } from '../routes';
import { SongList } from './SongList';

export function LibraryScreen({
  navigation,
}: ScreenProps<'Library'>): ReactElement {
  const dispatch = useAppDispatch();
  const hasSongs = useAppSelector(state => selectSongCount(state) > 0);

  function startImport(): void {
    dispatch(pickSourceFile(() => navigation.navigate('Import')));
  }

  return (
    <Screen edges={['top', 'left', 'right']}>
      <TitleRow $gap={8}>
        <Fill>
          <Text
            role="heading"
            $variant="largeTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            Library
          </Text>
        </Fill>
        <IconButton
          icon="cog-outline"
          aria-label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
        <Button isCompact icon="plus" label="Import" onPress={startImport} />
      </TitleRow>
      {hasSongs ? (
        <SongList />
      ) : (
        <EmptyState
          illustration={<Logo size={128} />}
          title="Import a song to start"
          message="Split it into vocals, drums, bass, guitar, piano and the rest. Then mute your part, slow it down and play along."
        >
          <Button
            icon="plus"
            label="Import"
            aria-label="Import your first song"
            onPress={startImport}
          />
          <Text $variant="detail" $color="textSecondary" $centered>
            MP3, WAV, M4A or AIFF · up to 15 min
          </Text>
        </EmptyState>
      )}
    </Screen>
  );
}

const TitleRow = styled(Row)`
  padding: 8px ${SCREEN_MARGIN}px;
`;
