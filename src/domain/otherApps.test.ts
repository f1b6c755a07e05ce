import {parseOtherApps} from './otherApps';

test.each([undefined, ' '])(
  'a build configured with %p lists no apps',
  configured => {
    expect(parseOtherApps(configured)).toEqual([]);
  },
);

test('the configured apps are listed', () => {
  const apps = [{name: 'Crate', url: 'https://example.com/crate'}];

  expect(parseOtherApps(JSON.stringify(apps))).toEqual(apps);
});

test.each(['Crate', '[{"name": "Crate", "url": "example.com"}]'])(
  'the mistake %s names the setting',
  configured => {
    expect(() => parseOtherApps(configured)).toThrow(/EXPO_PUBLIC_OTHER_APPS/);
  },
);
