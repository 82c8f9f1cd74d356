import type { Storage } from 'redux-persist';
import type { Appearance } from '../model/settings';
import type { AudioPlayer } from './AudioPlayer';
import type { Encoder } from './Encoder';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { JobsApi } from './JobsApi';
import type { Monitor } from './Monitor';
import type { ShareSheet } from './ShareSheet';

export interface BuildInfo {
  appVersion: string;
  platform: string;
  isDebug: boolean;
  /** null when the build names no server. */
  defaultServerUrl: string | null;
}

/** Everything that the app needs from the device and the network. */
export interface Services {
  buildInfo: BuildInfo;
  stateStorage: Storage;
  /** Songs and their stems. */
  documentFiles: FileStore;
  /** Files that can be rendered again, which the system may delete. */
  cacheFiles: FileStore;
  filePicker: FilePicker;
  jobsApi: JobsApi;
  encoder: Encoder;
  shareSheet: ShareSheet;
  onlineMonitor: Monitor<boolean>;
  foregroundMonitor: Monitor<boolean>;
  AudioPlayer: AudioPlayer;
  /** Returns a version 4 UUID from a secure random source. */
  createUuid(): string;
  getFreeBytes(): Promise<number>;
  hideSplashScreen(): void;
  setScreenAwake(isAwake: boolean): void;
  /** Applies appearance to what the system draws: its bars, the file picker and the share sheet. */
  setSystemAppearance(appearance: Appearance): void;
}
