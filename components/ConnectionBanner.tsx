import type { ReactElement } from 'react';
import { useMonitor, useServerUrl } from '../contexts/serviceHooks';
import { useServices } from '../contexts/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectIsServerUnreachable } from '../store/workflow/stalledSongsSlice';
import { Banner } from './Banner';

const PROBLEM_BANNERS = {
  unconfigured: {
    icon: 'server-off',
    title: 'Add a server to split songs',
    message: 'Enter its address in Settings.',
  },
  offline: {
    icon: 'wifi-off',
    title: 'You’re offline',
    message: 'Connect to the internet to split songs',
  },
  unreachable: {
    icon: 'cloud-off-outline',
    title: 'Can’t reach the server',
    message: 'Your songs are safe, and we’ll keep trying.',
  },
} as const;

/** Returns the reason for which no song can be split now, or null. */
export function useConnectionProblem(): keyof typeof PROBLEM_BANNERS | null {
  const serverUrl = useServerUrl();
  const isOnline = useMonitor(useServices().onlineMonitor);
  const isUnreachable = useAppSelector(selectIsServerUnreachable);
  if (serverUrl === null) {
    return 'unconfigured';
  }
  if (!isOnline) {
    return 'offline';
  }
  return isUnreachable ? 'unreachable' : null;
}

export function ConnectionBanner(): ReactElement | null {
  const problem = useConnectionProblem();
  return problem && <Banner tone="warning" {...PROBLEM_BANNERS[problem]} />;
}
