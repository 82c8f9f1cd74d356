import { useEffect, useState } from 'react';
import { useMonitor } from '../../contexts/serviceHooks';
import { useServices } from '../../contexts/ServicesContext';
import type { JobsApi } from '../../services/JobsApi';

export const SERVER_STATUSES = {
  unconfigured: {
    tone: 'warning',
    icon: 'server-off',
    label: 'Not set',
    message: 'Enter the address of a Sixstem server.',
  },
  checking: {
    tone: 'warning',
    icon: 'timer-sand',
    label: 'Checking',
    message: 'Waiting for the server to answer.',
  },
  connected: {
    tone: 'accent',
    icon: 'check-circle-outline',
    label: 'Connected',
    message: 'The server is ready to split songs.',
  },
  degraded: {
    tone: 'warning',
    icon: 'alert-outline',
    label: 'Not ready',
    message: 'The server answered, but it can’t split songs right now.',
  },
  unreachable: {
    tone: 'error',
    icon: 'cloud-off-outline',
    label: 'Unreachable',
    message:
      'No Sixstem server answered. Check the address and your connection.',
  },
} as const;

type ServerStatus = keyof typeof SERVER_STATUSES;

async function fetchServerStatus(
  jobsApi: JobsApi,
  serverUrl: string | null,
): Promise<ServerStatus> {
  if (serverUrl === null) {
    return 'unconfigured';
  }
  return jobsApi.getHealth(serverUrl).then(
    ({ database, redis, workers, models }) =>
      database && redis && workers && models ? 'connected' : 'degraded',
    () => 'unreachable',
  );
}

/** Checks serverUrl, and again after the network changes. */
export function useServerStatus(serverUrl: string | null): ServerStatus {
  const { jobsApi, onlineMonitor } = useServices();
  const isOnline = useMonitor(onlineMonitor);
  const [status, setStatus] = useState<ServerStatus>('checking');
  useEffect(() => {
    let isCurrent = true;
    setStatus('checking');
    fetchServerStatus(jobsApi, serverUrl).then(
      result => isCurrent && setStatus(result),
    );
    return () => {
      isCurrent = false;
    };
  }, [isOnline, jobsApi, serverUrl]);
  return status;
}
