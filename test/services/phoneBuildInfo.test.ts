import { NativeModules } from 'react-native';
import { getBuildInfo } from '../../services/phone/buildInfo';

jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));
jest.mock('../../app.json', () => ({ serverUrl: null }));

function getDefaultServerUrl(
  isDebug: boolean,
  scriptURL: string,
  serverUrl: string | null,
) {
  Object.assign(globalThis, { __DEV__: isDebug });
  Object.assign(jest.requireMock<object>('../../app.json'), { serverUrl });
  NativeModules.SourceCode.getConstants = () => ({ scriptURL });
  return getBuildInfo().defaultServerUrl;
}

describe('default server address', () => {
  it.each([
    ['http://localhost:8081/index.bundle', 'http://localhost:8000'],
    ['http://10.0.2.2:8081/index.bundle?dev=true', 'http://10.0.2.2:8000'],
    ['http://192.168.1.7:8081/index.bundle', 'http://192.168.1.7:8000'],
    ['http://[fd00::7]:8081/index.bundle', 'http://[fd00::7]:8000'],
    ['file:///private/Sixstem.app/main.jsbundle', 'https://stems.example.org'],
  ])('of a debug build loaded from %s is %s', (scriptUrl, expected) => {
    expect(
      getDefaultServerUrl(true, scriptUrl, 'https://stems.example.org'),
    ).toBe(expected);
  });

  it.each([
    ['https://stems.example.org/', 'https://stems.example.org'],
    ['http://stems.example.org', null],
    [null, null],
  ])('of a release build configured with %s is %s', (serverUrl, expected) => {
    expect(
      getDefaultServerUrl(false, 'assets://index.android.bundle', serverUrl),
    ).toBe(expected);
  });
});
