import {linkTo, targetOfLink} from './links';

test('an id comes through a link whole, whatever it holds', () => {
  const concertId = 'seen-AC/DC?\t50% é';

  expect(targetOfLink(linkTo('concert', concertId))).toEqual({
    screen: 'concert',
    concertId,
  });
});

test.each([
  'loudyears://concert/%E0%A4',
  'loudyears://festival/',
  'https://example.com/concert/1',
])('%s leads nowhere', url => {
  expect(targetOfLink(url)).toBeNull();
});
