import { memo, type ReactElement, useMemo, useSyncExternalStore } from 'react';
import type { AudioPlayer } from '../services/AudioPlayer';
import type { Monitor } from '../services/Monitor';
import { FOCUS_HOLDER } from './StemPlayers';
import type { TrackPlayer } from './TrackPlayer';

/** ExoPlayer's default of 50 s would hold about 62 MB for seven players. */
const BUFFER_CONFIG = {
  minBufferMs: 10_000,
  maxBufferMs: 10_000,
  bufferForPlaybackMs: 500,
  bufferForPlaybackAfterRebufferMs: 500,
};

const HostedPlayer = memo(function HostedPlayerView({
  player,
  Player,
}: {
  player: TrackPlayer;
  Player: AudioPlayer;
}): ReactElement {
  const controls = useSyncExternalStore(
    player.controls.subscribe,
    player.controls.getValue,
  );
  const source = useMemo(
    () => ({ uri: player.uri, bufferConfig: BUFFER_CONFIG }),
    [player],
  );
  return (
    <Player
      {...player.callbackProps}
      {...controls}
      testID={`${player.track}-player`}
      source={source}
      disableFocus={player.track !== FOCUS_HOLDER}
      ignoreSilentSwitch="ignore"
      // iOS would otherwise pause and resume each player on its own around Control Center.
      playWhenInactive
      automaticallyWaitsToMinimizeStalling={false}
      // External playback sends one player to an AirPlay receiver instead of the mix.
      allowsExternalPlayback={false}
      // On Android this would also keep the screen on while paused.
      preventsDisplaySleepDuringVideoPlayback={false}
      focusable={false}
    />
  );
});

/** Renders the native players, which have no size. */
export function PlayerHost({
  players,
  Player,
}: {
  players: Monitor<TrackPlayer[]>;
  Player: AudioPlayer;
}): ReactElement[] {
  return useSyncExternalStore(players.subscribe, players.getValue).map(
    player => <HostedPlayer key={player.key} player={player} Player={Player} />,
  );
}
