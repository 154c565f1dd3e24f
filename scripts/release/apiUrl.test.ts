import { assertReleaseApiUrl } from './apiUrl';

test.each(['https://api.example.com', 'https://example.com:8443/api/'])('accepts %s', apiUrl => {
  expect(() => assertReleaseApiUrl(apiUrl)).not.toThrow();
});

test.each([undefined, ''])('rejects the missing address %p', apiUrl => {
  expect(() => assertReleaseApiUrl(apiUrl)).toThrow(/STILLGOOD_API_URL.*no value/);
});

test.each([
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://api.example.com:port',
  'https://api.example.com?key=1',
])('rejects %s and names it', apiUrl => {
  expect(() => assertReleaseApiUrl(apiUrl)).toThrow(`received "${apiUrl}"`);
});
