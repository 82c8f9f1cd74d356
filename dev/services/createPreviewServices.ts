import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { version } from '../../package.json';
import type { Services } from '../../services/Services';
import type { Simulation } from '../preview/simulation';
import { createPreviewFilePicker } from './filePicker';
import { createPreviewFileStore } from './fileStore';
import { PreviewAudioPlayer } from './PreviewAudioPlayer';

const LOW_FREE_BYTES = 1e6;
const NORMAL_FREE_BYTES = 18.2e9;

export function createPreviewServices(simulation: Simulation): Services {
  const documentFiles = createPreviewFileStore('documents');
  const cacheFiles = createPreviewFileStore('cache');
  return {
    buildInfo: {
      appVersion: version,
      platform: 'web',
      isDebug: true,
      defaultServerUrl: 'http://127.0.0.1:8000',
    },
    stateStorage: createAsyncStorage('sixstem'),
    documentFiles,
    cacheFiles,
    filePicker: createPreviewFilePicker(documentFiles),
    onlineMonitor: simulation.isOnline,
    foregroundMonitor: simulation.isForeground,
    AudioPlayer: PreviewAudioPlayer,
    createUuid: () => crypto.randomUUID(),
    getFreeBytes: async () =>
      simulation.isStorageLow.getValue() ? LOW_FREE_BYTES : NORMAL_FREE_BYTES,
    hideSplashScreen: () => {},
    setScreenAwake: () => {},
  };
}
