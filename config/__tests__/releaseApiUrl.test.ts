import { parseReleaseApiUrl } from '../releaseApiUrl';

test.each(['http://api.example.com', 'api.example.com', 'https://'])(
  'a release build refuses the API URL %s',
  (apiUrl) => {
    expect(() => parseReleaseApiUrl(apiUrl)).toThrow('API_URL must be an https:// URL');
  },
);

test('a trailing slash is removed', () => {
  expect(parseReleaseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});
