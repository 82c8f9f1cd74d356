import 'react-native-get-random-values';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getFreeDiskStorage } from 'react-native-device-info';
import Share from 'react-native-share';
import { Video } from 'react-native-video';
import { v4 as createUuid } from 'uuid';
import NativeEncoder from '../../encoder/spec/NativeEncoder';
import { createHttpJobsApi } from '../api/httpJobsApi';
import type { AudioPlayer } from '../AudioPlayer';
import type { Services } from '../Services';
import { getBuildInfo } from './buildInfo';
import { createPhoneEncoder } from './encoder';
import { createPhoneFilePicker } from './filePicker';
import { createPhoneFileStore } from './fileStore';
import { createForegroundMonitor, createOnlineMonitor } from './monitors';
import { createPhoneShareSheet } from './shareSheet';

export function createPhoneServices(): Services {
  const documentFiles = createPhoneFileStore(DocumentDirectoryPath);
  const cacheFiles = createPhoneFileStore(CachesDirectoryPath);
  return {
    buildInfo: getBuildInfo(),
    stateStorage: createAsyncStorage('sixstem'),
    documentFiles,
    cacheFiles,
    filePicker: createPhoneFilePicker(documentFiles),
    jobsApi: createHttpJobsApi(documentFiles),
    encoder: createPhoneEncoder(NativeEncoder, { documentFiles, cacheFiles }),
    shareSheet: createPhoneShareSheet(Share, cacheFiles),
    onlineMonitor: createOnlineMonitor(),
    foregroundMonitor: createForegroundMonitor(),
    AudioPlayer: Video as AudioPlayer,
    createUuid: () => createUuid(),
    getFreeBytes: () => getFreeDiskStorage('important'),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    setScreenAwake: isAwake =>
      isAwake ? activateKeepAwake() : deactivateKeepAwake(),
    setSystemAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
  };
}
