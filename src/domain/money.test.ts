import {parsePrice} from './money';

test.each([
  ['45.50', 'EUR', 4550],
  ['45,5', 'EUR', 4550],
  ['19.99', 'USD', 1999],
  ['.5', 'USD', 50],
  ['1,234.50', 'USD', 123450],
  ['1.234,50', 'EUR', 123450],
  ['1 234,50', 'SEK', 123450],
  ['1,200', 'SEK', 120000],
  ['1,00,000', 'INR', 10_000_000],
  ['７,７００', 'JPY', 7700],
  ['7700.00', 'JPY', 7700],
  ['12,345', 'KWD', 12345],
  ['0', 'GBP', 0],
  [' ', 'GBP', null],
])('"%s" in %s is %s minor units', (text, currency, minor) => {
  expect(parsePrice(text, currency, '.')).toEqual({minor});
});

test.each([
  ['-1', 'GBP', 'less than 0'],
  ['100000.01', 'GBP', '100000.00 at most'],
  ['12.345', 'GBP', 'GBP has 2 decimal places'],
  ['45.5', 'JPY', 'JPY has no decimal places'],
  ['1e3', 'GBP', 'as a number'],
  ['1.2.3', 'GBP', 'as a number'],
  ['.', 'GBP', 'as a number'],
])('"%s" in %s is refused: %s', (text, currency, reason) => {
  expect(parsePrice(text, currency, '.')).toEqual({
    problem: expect.stringContaining(reason),
  });
});
