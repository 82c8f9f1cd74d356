import { NativeModules, Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { serverUrl } from '../../app.json';
import type { BuildInfo } from '../Services';

const DEVELOPMENT_SERVER_PORT = 8000;

/** The development server runs on the host from which Metro served the bundle. */
function getDevelopmentServerUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}

export function getBuildInfo(): BuildInfo {
  return {
    appVersion: getVersion(),
    platform: Platform.OS,
    isDebug: __DEV__,
    defaultServerUrl: __DEV__ ? getDevelopmentServerUrl() : serverUrl,
  };
}
