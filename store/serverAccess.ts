import type { RequestContext } from '../services/JobsApi';
import type { BuildInfo } from '../services/Services';
import type { RootState } from './rootReducer';

/** Returns null when neither the settings nor the build name a server. */
export function selectServerUrl(
  state: RootState,
  buildInfo: BuildInfo,
): string | null {
  return state.settings.serverUrl ?? buildInfo.defaultServerUrl;
}

/** Returns null when there is no server address. */
export function createRequestContext(
  state: RootState,
  buildInfo: BuildInfo,
  signal: AbortSignal = new AbortController().signal,
): RequestContext | null {
  const serverUrl = selectServerUrl(state, buildInfo);
  return serverUrl === null
    ? null
    : { serverUrl, deviceId: state.settings.deviceId, signal };
}
