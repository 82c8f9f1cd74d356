import type { Monitor } from '../services/Monitor';

/** Resolves after durationMs, or as soon as signal aborts. */
export function waitForDuration(
  durationMs: number,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const finishWaiting = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const timer = setTimeout(finishWaiting, Math.max(durationMs, 0));
    signal.addEventListener('abort', finishWaiting);
  });
}

/** Resolves once the value of monitor satisfies predicate, or after timeoutMs. */
export function waitUntil<Value>(
  monitor: Monitor<Value>,
  predicate: (value: Value) => boolean,
  timeoutMs: number,
): Promise<void> {
  if (predicate(monitor.getValue())) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const finishWaiting = (): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = monitor.subscribe(value => {
      if (predicate(value)) {
        finishWaiting();
      }
    });
  });
}
