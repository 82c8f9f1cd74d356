import { Video } from 'react-native-video';
import type { AudioPlayer } from '../../services/AudioPlayer';

export const PreviewAudioPlayer = Video as AudioPlayer;
