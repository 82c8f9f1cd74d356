import type { DiagnosticsEvent } from '../services/JobsApi';
import type { AppThunk } from './hooks';
import { selectServerUrl } from './serverAccess';

/**
 * Sends an anonymous event if diagnostics are on. An event that cannot be sent is dropped.
 *
 * name is snake_case. The server accepts only letters, digits and underscores in the keys and
 * strings of values, which must never hold a title, a file name or an ID.
 */
export function reportDiagnostics(
  name: string,
  values: DiagnosticsEvent['values'] = {},
): AppThunk {
  return (_dispatch, getState, { buildInfo, jobsApi }) => {
    const serverUrl = selectServerUrl(getState(), buildInfo);
    if (getState().settings.diagnosticsOn && serverUrl !== null) {
      const { appVersion, platform } = buildInfo;
      jobsApi
        .sendDiagnostics(serverUrl, [{ name, appVersion, platform, values }])
        .catch(() => {});
    }
  };
}
