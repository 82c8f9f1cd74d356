import { NativeModules, Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { serverUrl } from '../../app.json';
import { normalizeServerUrl, validateServerUrl } from '../../model/serverUrl';
import type { BuildInfo } from '../Services';

const DEVELOPMENT_SERVER_PORT = 8000;

/** The development server runs on the host from which Metro served the bundle. */
function getDevelopmentServerUrl(): string | null {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  // A debug build that cannot reach Metro loads its embedded bundle from a file.
  const match = /^https?:\/\/(\[.+?\]|[^:/]+)/.exec(scriptURL);
  return match && `http://${match[1]}:${DEVELOPMENT_SERVER_PORT}`;
}

/** Returns the address in app.json, unless that is missing or not allowed in this build. */
function getConfiguredServerUrl(): string | null {
  const url = normalizeServerUrl(serverUrl ?? '');
  return validateServerUrl(url, __DEV__) === null ? url : null;
}

export function getBuildInfo(): BuildInfo {
  const developmentServerUrl = __DEV__ ? getDevelopmentServerUrl() : null;
  return {
    appVersion: getVersion(),
    platform: Platform.OS,
    isDebug: __DEV__,
    defaultServerUrl: developmentServerUrl ?? getConfiguredServerUrl(),
  };
}
