import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import type { TrackName } from '../../playback/TrackPlayer';
import type { AudioPlayerProps } from '../../services/AudioPlayer';
import { AndroidPlayer } from './nativePlayers/AndroidPlayer';
import { IosPlayer } from './nativePlayers/IosPlayer';
import type { AudioDevice, NativePlayer } from './nativePlayers/NativePlayer';

const PLAYER_CLASSES = { ios: IosPlayer, android: AndroidPlayer };

export type FakePlatform = keyof typeof PLAYER_CLASSES;

/** Returns a stand-in for react-native-video that runs on Date.now() and setTimeout. */
export function createFakeAudioPlayers(platform: FakePlatform = 'ios') {
  const device: AudioDevice = {
    players: new Set(),
    durationMs: 15 * 60_000,
    propDelayMs: 0,
    eventDelayMs: 0,
    seekDurationMs: 0,
    startLatencyMs: 0,
    droppedEvents: new Set(),
    isInCall: false,
  };
  const unreadableTracks = new Set<TrackName>();
  const blockedTracks = new Set<TrackName>();

  const findPlayer = (track: TrackName) =>
    [...device.players].find(player => player.track === track);

  function finishLoading(player: NativePlayer) {
    if (!blockedTracks.has(player.track)) {
      player.finishLoading(!unreadableTracks.has(player.track));
    }
  }

  function Player(props: AudioPlayerProps) {
    const [player] = useState(() => {
      const track = props.testID!.replace('-player', '') as TrackName;
      return new PLAYER_CLASSES[platform](track, device, props);
    });
    useImperativeHandle(
      props.ref,
      () => ({
        seek: seconds => player.seek(Math.round(seconds * 1000)),
        getCurrentPosition: () =>
          device.players.has(player)
            ? Promise.resolve(player.getReportedPositionMs() / 1000)
            : new Promise(() => {}),
      }),
      [player],
    );
    useLayoutEffect(() => player.receiveProps(props));
    useLayoutEffect(() => {
      device.players.add(player);
      finishLoading(player);
      return () => player.release();
    }, [player]);
    return null;
  }

  return {
    Player,
    device,
    /** Tracks whose players emit onError instead of onLoad. */
    unreadableTracks,
    getPlayer(track: TrackName) {
      const player = findPlayer(track);
      if (player === undefined) {
        throw new Error(`No player is mounted for track "${track}"`);
      }
      return player;
    },
    getAudibleTracks: () =>
      [...device.players]
        .filter(player => player.isPlaying && player.volume > 0)
        .map(player => player.track),
    /** Keeps the players of track loading until the returned function is called. */
    blockLoading(track: TrackName) {
      blockedTracks.add(track);
      return () => {
        blockedTracks.delete(track);
        const player = findPlayer(track);
        if (player !== undefined) {
          finishLoading(player);
        }
      };
    },
    startCall() {
      device.isInCall = true;
      device.players.forEach(player => player.startCall());
    },
    endCall() {
      device.isInCall = false;
    },
    removeHeadphones: () =>
      device.players.forEach(player => player.removeHeadphones()),
    setForeground: (isForeground: boolean) =>
      device.players.forEach(player => player.setForeground(isForeground)),
  };
}
