import { useEffect, useState, useSyncExternalStore } from 'react';
import type { Monitor } from '../services/Monitor';
import { useAppSelector } from '../store/hooks';
import { selectServerUrl } from '../store/serverAccess';
import { useServices } from './ServicesContext';

export function useMonitor<Value>(monitor: Monitor<Value>): Value {
  return useSyncExternalStore(monitor.subscribe, monitor.getValue);
}

/**
 * Calls loadValue whenever it or refreshKey changes, and returns the latest result. The result is
 * null before the first one, and after a failure.
 */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
  refreshKey: unknown,
): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    let isCurrent = true;
    loadValue()
      .catch(() => null)
      .then(result => isCurrent && setValue(result));
    return () => {
      isCurrent = false;
    };
  }, [loadValue, refreshKey]);
  return value;
}

export function useServerUrl(): string | null {
  const { buildInfo } = useServices();
  return useAppSelector(state => selectServerUrl(state, buildInfo));
}
