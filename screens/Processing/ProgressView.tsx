import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import {
  ConnectionBanner,
  useConnectionProblem,
} from '../../components/ConnectionBanner';
import { Logo } from '../../components/Logo';
import { useMonitor } from '../../contexts/serviceHooks';
import { useServices } from '../../contexts/ServicesContext';
import type { Song } from '../../model/song';
import { getSongPhase } from '../../model/songTransitions';
import { useAppDispatch } from '../../store/hooks';
import { cancelSong } from '../../store/songs/songCommands';
import { watchLiveProgress } from '../../store/workflow/watchLiveProgress';
import {
  Column,
  NumericText,
  ScrollContent,
  Text,
} from '../../theme/primitives';
import { AnimatedLogo } from './AnimatedLogo';
import { ProgressRing } from './ProgressRing';
import { describeProgress } from './progressText';
import { StageList } from './StageList';

const COMPACT_WINDOW_HEIGHT = 780;

export function ProgressView({ song }: { song: Song }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isForeground = useMonitor(useServices().foregroundMonitor);
  const isConnected = useConnectionProblem() === null;
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const isOnServer = getSongPhase(song) === 'job';
  const isWaiting =
    !isConnected || song.status === 'pending' || song.queuePosition !== null;
  const isCompact =
    useWindowDimensions().height < COMPACT_WINDOW_HEIGHT || !isConnected;
  const ringSize = isCompact ? 140 : 216;

  // The system closes sockets in the background, so each return opens a new one.
  useEffect(() => {
    if (isOnServer && isConnected && isForeground) {
      return dispatch(watchLiveProgress(song.id));
    }
  }, [dispatch, isConnected, isForeground, isOnServer, song.id]);

  function cancelAndLeave(): void {
    setIsConfirmingCancel(false);
    navigation.goBack();
    dispatch(cancelSong(song.id));
  }

  return (
    <>
      <ScrollContent>
        <ConnectionBanner />
        <Summary $gap={isCompact ? 8 : 20}>
          <ProgressRing
            key={song.status}
            size={ringSize}
            percent={song.progress}
            color={song.status === 'processing' ? 'accent' : 'warning'}
          >
            {isWaiting ? (
              <Logo size={ringSize / 2} />
            ) : (
              <AnimatedLogo size={ringSize / 2} />
            )}
          </ProgressRing>
          <Column>
            <NumericText $variant="display" $centered>
              {song.progress}%
            </NumericText>
            <Text $color="textSecondary" $centered>
              {describeProgress(song, isConnected)}
            </Text>
          </Column>
        </Summary>
        <StageList
          currentStage={song.stage ?? 'upload'}
          isWaiting={isWaiting}
          isCompact={isCompact}
        />

        <Text $variant="detail" $color="textSecondary" $centered>
          {isOnServer
            ? 'You can leave this screen. We’ll keep going.'
            : 'You can leave this screen, but keep Sixstem open.'}
        </Text>
        <Button
          variant="secondary"
          label="Cancel"
          onPress={() => setIsConfirmingCancel(true)}
        />
      </ScrollContent>
      {isConfirmingCancel && (
        <ConfirmSheet
          title="Stop splitting this song?"
          message="It stays in your library, and you can restart it later."
          confirmLabel="Stop splitting"
          cancelLabel="Keep going"
          onConfirm={cancelAndLeave}
          onClose={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}

const Summary = styled(Column)`
  flex-grow: 1;
  justify-content: center;
`;
