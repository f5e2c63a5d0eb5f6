import { readAppConfig } from '../../src/platform/native/appConfig';
import NativeAppConfig from '../../src/platform/native/specs/NativeAppConfig';

jest.mock('../../src/platform/native/specs/NativeAppConfig', () => ({
  getApiUrl: jest.fn(),
  getAppVersion: () => '1.2.3',
}));

afterEach(() => jest.restoreAllMocks());

test('removes a trailing slash from the API address', () => {
  NativeAppConfig.getApiUrl.mockReturnValue('https://api.example.com/');

  expect(readAppConfig()).toEqual({ apiUrl: 'https://api.example.com', appVersion: '1.2.3' });
});

test('a debug build defaults to the development server', () => {
  NativeAppConfig.getApiUrl.mockReturnValue('');

  expect(readAppConfig().apiUrl).toBe('http://localhost:8000');
});

test.each(['', 'http://api.example.com'])('a release build refuses apiUrl="%s"', apiUrl => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  NativeAppConfig.getApiUrl.mockReturnValue(apiUrl);

  expect(readAppConfig).toThrow('LUNULA_API_URL');
});
