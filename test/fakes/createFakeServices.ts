import { randomUUID } from 'node:crypto';
import { createMonitor } from '../../services/Monitor';
import type { BuildInfo, Services } from '../../services/Services';
import { createFakeAudioPlayers } from './audioPlayers';
import { createFakeEncoder } from './encoder';
import { createFakeFilePicker } from './filePicker';
import { createFakeFileStore } from './fileStore';
import { createFakeJobsApi } from './jobsApi';
import { createFakeShareSheet } from './shareSheet';

function createFakeStateStorage() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => items.set(key, value),
    removeItem: async (key: string) => items.delete(key),
  };
}

export function createFakeServices() {
  const documentFiles = createFakeFileStore();
  const cacheFiles = createFakeFileStore();
  const audioPlayers = createFakeAudioPlayers();
  const device = {
    freeBytes: 20e9,
    isScreenAwake: false,
    isSplashScreenVisible: true,
    systemAppearance: 'system',
  };
  const buildInfo: BuildInfo = {
    appVersion: '1.0.0',
    platform: 'ios',
    isDebug: false,
    defaultServerUrl: 'https://stems.example.org',
  };
  const services = {
    buildInfo,
    stateStorage: createFakeStateStorage(),
    documentFiles,
    cacheFiles,
    filePicker: createFakeFilePicker(documentFiles),
    jobsApi: createFakeJobsApi(documentFiles),
    encoder: createFakeEncoder({ documentFiles, cacheFiles }),
    shareSheet: createFakeShareSheet(cacheFiles),
    onlineMonitor: createMonitor<boolean>(true),
    foregroundMonitor: createMonitor<boolean>(true),
    AudioPlayer: audioPlayers.Player,
    createUuid: () => randomUUID(),
    getFreeBytes: async () => device.freeBytes,
    hideSplashScreen() {
      device.isSplashScreenVisible = false;
    },
    setScreenAwake(isAwake: boolean) {
      device.isScreenAwake = isAwake;
    },
    setSystemAppearance(appearance: string) {
      device.systemAppearance = appearance;
    },
  } satisfies Services;
  return { ...services, audioPlayers, device };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
