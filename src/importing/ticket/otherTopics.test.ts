import {isAboutSomethingElse} from './otherTopics';

const SMALL_PRINT =
  'We would like to let everyone who is coming know well ahead of time that';

test.each([
  ['a hotel stay', 'Haus Seeblick\nAnreise 12.03.2027\n2 Nächte'],
  ['a train', 'Leeds to Ludlow\nDepart 09:12\nCoach B'],
  ['a table', 'Reservation confirmed\nOsteria Luna\n4 people'],
  ['an appointment', 'Je afspraak\nTandarts Bos'],
  ['a film', 'Le Phare\nVOSTFR\n112 min'],
  ['a ticket filed under comedy', 'Jim Fern: Odd Tour\nComedy\nDoors 7pm'],
  ['a lost ballot', '公演名 Ada Vale\n抽選の結果、落選となりました。'],
  ['a place on a waiting list', 'You’re on the waitlist\nAda Vale'],
])('%s is something else', (_, text) => {
  expect(isAboutSomethingElse(text)).toBe(true);
});

test.each([
  [
    'as many signs of music as of a journey',
    'Night Train\nCoach House\nDoors 7pm\nStanding',
  ],
  ['a seller’s menu', 'Comedy | Musicals | Sport | Family\nAda Vale'],
  [
    'a hotel in its small print',
    `Ada Vale\n${SMALL_PRINT} the hotel next door serves breakfast.`,
  ],
  ['a presale price', 'Ada Vale\nVorverkauf 25 €'],
  ['a presale tier and a doors time', 'Ada Vale\nVoorverkoop\nDeuren 19:00'],
  ['an "On sale" badge', 'Ada Vale\nOn sale'],
])('a ticket with %s is not', (_, text) => {
  expect(isAboutSomethingElse(text)).toBe(false);
});
