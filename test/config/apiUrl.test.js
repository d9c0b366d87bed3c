import { getApiUrl } from '../../src/config/apiUrl';

function configureBuild({ apiUrl, isRelease }) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  jest.replaceProperty(globalThis, '__DEV__', !isRelease);
}

afterEach(() => jest.restoreAllMocks());

it('removes a trailing slash', () => {
  configureBuild({ apiUrl: 'https://api.example.org/', isRelease: true });

  expect(getApiUrl()).toBe('https://api.example.org');
});

it('accepts http in a development build', () => {
  configureBuild({ apiUrl: 'http://localhost:3000', isRelease: false });

  expect(getApiUrl()).toBe('http://localhost:3000');
});

it('rejects http in a release build', () => {
  configureBuild({ apiUrl: 'http://api.example.org', isRelease: true });

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL must use https in a release build');
});

it.each(['', 'api.example.org', 'https://'])('rejects "%s"', (apiUrl) => {
  configureBuild({ apiUrl, isRelease: false });

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL must be an absolute HTTP(S) URL');
});
