import { createHttpJobsApi } from '../../services/api/httpJobsApi';
import type { FileStore } from '../../services/FileStore';
import { ConnectionError, type JobsApi } from '../../services/JobsApi';
import { createFakeJobsApi, type FakeJobsApi } from '../../test/fakes/jobsApi';
import type { Simulation } from '../preview/simulation';

export interface PreviewJobsApi extends JobsApi {
  fakeApi: FakeJobsApi;
}

/** Delegates to the real or the fake server, and reaches neither while offline. */
export function createPreviewJobsApi(
  documentFiles: FileStore,
  simulation: Simulation,
): PreviewJobsApi {
  const httpApi = createHttpJobsApi(documentFiles);
  const fakeApi = createFakeJobsApi(documentFiles, 44_100);
  const selectApi = (): JobsApi =>
    simulation.isServerFake.getValue() ? fakeApi : httpApi;

  async function sendRequest<Result>(
    callApi: (api: JobsApi) => Promise<Result>,
  ): Promise<Result> {
    if (!simulation.isOnline.getValue()) {
      throw new ConnectionError('The simulated network is offline');
    }
    return callApi(selectApi());
  }

  return {
    fakeApi,
    createJob: (...args) => sendRequest(api => api.createJob(...args)),
    getJob: (...args) => sendRequest(api => api.getJob(...args)),
    getWaveforms: (...args) => sendRequest(api => api.getWaveforms(...args)),
    downloadResult: (...args) =>
      sendRequest(api => api.downloadResult(...args)),
    deleteJob: (...args) => sendRequest(api => api.deleteJob(...args)),
    sendDiagnostics: (...args) =>
      sendRequest(api => api.sendDiagnostics(...args)),
    getHealth: (...args) => sendRequest(api => api.getHealth(...args)),
    subscribeToJob: (...args) => selectApi().subscribeToJob(...args),
  };
}
