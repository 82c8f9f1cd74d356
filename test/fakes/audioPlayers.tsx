import type { AudioPlayer } from '../../services/AudioPlayer';

export function createFakeAudioPlayers() {
  const Player: AudioPlayer = () => null;
  return { Player };
}
