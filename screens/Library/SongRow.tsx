import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { ProgressBar } from '../../components/ProgressBar';
import { formatSongDetails } from '../../model/library';
import type { Song } from '../../model/song';
import { useAppSelector } from '../../store/hooks';
import { selectSong } from '../../store/songs/songsSlice';
import {
  CONTROL_RADIUS,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
} from '../../theme/metrics';
import { Fill, Row, Text } from '../../theme/primitives';
import type { SongSheetRequest } from './sheets/SongSheet';
import { getStatusBadge } from './songStatus';
import { SwipeToDelete } from './SwipeToDelete';

interface SongRowProps {
  songId: string;
  onOpen: (song: Song) => void;
  onOpenSheet: (request: SongSheetRequest) => void;
}

// Gesture Handler's Pressable, unlike React Native's, is cancelled by the swipe. It does not
// translate aria-* props for the phone.
function SongRowView({
  songId,
  onOpen,
  onOpenSheet,
}: SongRowProps): ReactElement | null {
  const song = useAppSelector(state => selectSong(state, songId));
  if (song === undefined) {
    return null;
  }
  const badge = getStatusBadge(song);
  const details = formatSongDetails(song);
  const hasProgress =
    song.status === 'uploading' || song.status === 'processing';
  return (
    <SwipeToDelete onDelete={() => onOpenSheet({ kind: 'delete', songId })}>
      <Container>
        <OpenButton
          accessibilityRole="button"
          accessibilityLabel={`${song.title}, ${badge.label}, ${details}`}
          onPress={() => onOpen(song)}
        >
          {({ pressed }) => (
            <Summary $gap={12} $isPressed={pressed}>
              <Tile>
                <Logo
                  size={30}
                  levels={song.stemLevels ?? undefined}
                  isInactive={song.status !== 'ready'}
                />
              </Tile>
              <Fill $gap={4}>
                <Row $gap={8}>
                  <Title $variant="headline" numberOfLines={1}>
                    {song.title}
                  </Title>
                  <Badge {...badge} />
                </Row>
                <Row $gap={12}>
                  <Details
                    $variant="detail"
                    $color="textSecondary"
                    numberOfLines={1}
                  >
                    {details}
                  </Details>
                  {hasProgress && (
                    <Fill>
                      <ProgressBar
                        aria-label="Progress"
                        color="warning"
                        percent={song.progress}
                      />
                    </Fill>
                  )}
                </Row>
              </Fill>
            </Summary>
          )}
        </OpenButton>
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={`Options for ${song.title}`}
          onPress={() => onOpenSheet({ kind: 'menu', songId })}
        >
          {({ pressed }) => (
            <MenuTarget $isPressed={pressed}>
              <Icon name="dots-vertical" size={22} color="textSecondary" />
            </MenuTarget>
          )}
        </Pressable>
      </Container>
    </SwipeToDelete>
  );
}

/** Selects its own song, so that a progress update renders only this row. */
export const SongRow = memo(SongRowView);

const Container = styled(Row)`
  background-color: ${({ theme }) => theme.colors.background};
`;

const OpenButton = styled(Pressable)`
  flex: 1;
`;

const PressableContent = styled(Row)<{ $isPressed: boolean }>`
  min-height: 72px;
  opacity: ${({ $isPressed }) => ($isPressed ? 0.6 : 1)};
`;

const Summary = styled(PressableContent)`
  padding: 8px 0 8px ${SCREEN_MARGIN}px;
`;

const MenuTarget = styled(PressableContent)`
  justify-content: center;
  width: ${MIN_TOUCH_SIZE}px;
`;

const Tile = styled.View`
  align-items: center;
  justify-content: center;
  width: 54px;
  height: 54px;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Title = styled(Text)`
  flex: 1;
`;

const Details = styled(Text)`
  flex-shrink: 1;
`;
