import {findTicketPrice} from './ticketPrice';

const priceIn = text => findTicketPrice(text.split('\n'), 'GBP').priceMinor;

test.each([
  ['a count in a cell of its own', 'Standing\n2\n£50.00\nTotal\n£55.00'],
  ['a count that opens its row', '2 Standing £50.00\nTotal £55.00'],
  ['a count before a row’s sum', 'Standing ticket x2 £50.00\nTotal £55.00'],
  ['a count in words', 'Two tickets, £50'],
  ['a count in brackets', 'Tickets (2)\nTotal £50'],
  ['a sum before the price of one', '2 x Standing £50.00 (£25.00 each)'],
  ['a price before its row’s sum', '2 Standing £25.00 £50.00'],
  ['a column of amounts', '2 tickets\nSubtotal\nFees\nTotal\n£45\n£5\n£50'],
  ['a seat’s number before it', 'GA 114 £25.00 £3.00'],
  [
    'a saving of half as much',
    'Quantity 2\nPrice £25\nTotal £50\nYou saved £12.50',
  ],
  ['fees in its row’s sum', '2 Standing £25.00 £2.00 £54.00'],
  ['a bracketed count in its row', 'Standing (2) £50\nTotal £55'],
  ['a seat’s digit before it', 'Stalls K 7 £25.00'],
  [
    'a bag’s size in the small print',
    `Standing £25\nTotal £28\n${'Mind the rules. '.repeat(7)}Bags up to 8" x 5".`,
  ],
  ['a note that tax is included', '£25 VAT included'],
  ['a lone amount', 'Amount £25'],
  ['a numbered tier', 'Tier 2 £25.00'],
])('one ticket costs £25 with %s', (_, text) => {
  expect(priceIn(text)).toBe(2500);
});

test('a card payment for an unknown number of tickets is no price', () => {
  expect(priceIn('Visa ending 1234 £50.00')).toBeUndefined();
});
