import {range} from 'es-toolkit/math';
import Papa from 'papaparse';
import {parseDelimited} from './parseTable';

test('quoted cells stay whole in a file that takes several steps', async () => {
  const rows = [
    ['Artist', 'Date', 'Notes'],
    ...range(3000).map(index => [
      `Band ${index}`,
      '2018',
      'So "loud",\nagain. '.repeat(20),
    ]),
  ];

  expect(await parseDelimited(Papa.unparse(rows))).toEqual(rows);
});

test('a file far over the row limit is refused', async () => {
  await expect(parseDelimited('Low,2018\n'.repeat(200_000))).rejects.toThrow(
    'more than 50,000 rows',
  );
});
