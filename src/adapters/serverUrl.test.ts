import {serverUrlFrom} from './serverUrl';

test.each([
  [' https://sync.example.com/ ', 'https://sync.example.com'],
  ['http://sync.example.com', null],
  [undefined, null],
])('a release given %p uses %p', (configured, url) => {
  expect(serverUrlFrom(configured, true)).toBe(url);
});

test('a development build may use http', () => {
  expect(serverUrlFrom('http://localhost:3000', false)).toBe(
    'http://localhost:3000',
  );
});
