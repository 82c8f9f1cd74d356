import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createMonitor, type Monitor } from '../Monitor';

export function createOnlineMonitor(): Monitor<boolean> {
  const monitor = createMonitor(true);
  // By default NetInfo probes a Google address. Failed requests show reachability instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state =>
    monitor.setValue(state.isConnected !== false),
  );
  return monitor;
}

export function createForegroundMonitor(): Monitor<boolean> {
  // The iOS state "inactive" (Control Center, a system dialog) counts as foreground.
  const monitor = createMonitor(AppState.currentState !== 'background');
  AppState.addEventListener('change', state =>
    monitor.setValue(state !== 'background'),
  );
  return monitor;
}
