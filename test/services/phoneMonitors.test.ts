import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import {
  createForegroundMonitor,
  createOnlineMonitor,
} from '../../services/phone/monitors';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function getLastArgument(mockFunction: unknown) {
  return (mockFunction as jest.Mock).mock.lastCall.at(-1);
}

describe('online monitor', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])(
    'maps isConnected %s to %s, whatever isInternetReachable is',
    (isConnected, expected) => {
      const monitor = createOnlineMonitor();

      getLastArgument(NetInfo.addEventListener)({
        isConnected,
        isInternetReachable: false,
      });

      expect(monitor.getValue()).toBe(expected);
    },
  );

  it('switches off the reachability probe', () => {
    createOnlineMonitor();

    expect(getLastArgument(NetInfo.configure).reachabilityShouldRun()).toBe(
      false,
    );
  });
});

describe('foreground monitor', () => {
  it.each([
    ['inactive', true],
    ['background', false],
  ])('maps the state %s to %s', (state, expected) => {
    const monitor = createForegroundMonitor();

    getLastArgument(AppState.addEventListener)(state);

    expect(monitor.getValue()).toBe(expected);
  });
});
