import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { version } from '../../package.json';
import type { Services } from '../../services/Services';
import { createFakeEncoder } from '../../test/fakes/encoder';
import type { Simulation } from '../preview/simulation';
import { createPreviewFilePicker } from './filePicker';
import { createPreviewFileStore } from './fileStore';
import { createPreviewJobsApi } from './jobsApi';
import { PreviewAudioPlayer } from './PreviewAudioPlayer';
import { createPreviewShareSheet } from './shareSheet';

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
    jobsApi: createPreviewJobsApi(documentFiles, simulation),
    encoder: createFakeEncoder({ documentFiles, cacheFiles }),
    shareSheet: createPreviewShareSheet(cacheFiles),
    onlineMonitor: simulation.isOnline,
    foregroundMonitor: simulation.isForeground,
    AudioPlayer: PreviewAudioPlayer,
    createUuid: () => crypto.randomUUID(),
    getFreeBytes: async () =>
      simulation.isStorageLow.getValue() ? LOW_FREE_BYTES : NORMAL_FREE_BYTES,
    hideSplashScreen: () => {},
    setScreenAwake: () => {},
    setSystemAppearance: () => {},
  };
}
