import type { BuildInfo } from '../services/Services';
import type { RootState } from './rootReducer';

/** Returns null when neither the settings nor the build name a server. */
export function selectServerUrl(
  state: RootState,
  buildInfo: BuildInfo,
): string | null {
  return state.settings.serverUrl ?? buildInfo.defaultServerUrl;
}
