import {readPlace} from './places';

test.each([
  ['Leeds, Town Hall', {name: 'Town Hall', city: 'Leeds'}],
  ['Vega, 12, rue Haute, Metz', {name: 'Vega', city: 'Metz'}],
  ['12, rue Haute, Metz', {city: 'Metz'}],
  ['Vega, Lebanon, TN', {name: 'Vega', city: 'Lebanon', country: 'US'}],
  ['Menlo Park, CA 94025', {city: 'Menlo Park', country: 'US'}],
  ['Corn Hall - Stalls', {name: 'Corn Hall'}],
  ['Boulevard du Stade, 57000 Metz', {city: 'Metz'}],
  ['Vega LA, 1 Mill St, Leeds', {name: 'Vega LA', city: 'Leeds'}],
  ['Grant Park, IL', {name: 'Grant Park', country: 'US'}],
])('reads "%s"', (text, place) => {
  expect(readPlace(text)).toEqual(place);
});

test.each([
  ['Vega 12 Mill Avenue NW Dayton, OH 45402', 'Dayton'],
  ['Vega, Mühlweg 3, Aalen, Baden-Württemberg, 73430', 'Aalen'],
  ['Vega, Mühlweg 3, 06108 Naumburg (Saale)', 'Naumburg'],
  ['Vega, Mühlweg 3, CH-5000 Aarau', 'Aarau'],
  ['Vega, 日本、〒920-0000 石川県金沢市本町1-2', '金沢'],
  ['Vega, Mill Road, Ludlow, The Marches', 'Ludlow'],
  ['Vega, 3 Mill St, Te Aro, Wellington 6011', 'Wellington'],
  ['Vega（仙台市青葉区）', '仙台'],
  ['Vega, 8 Mill St, Kelowna BC V1Y 1K3, Canada', 'Kelowna'],
  ['Vega + Dayton, OH', 'Dayton'],
])('"%s" is Vega in %s', (text, city) => {
  expect(readPlace(text)).toMatchObject({name: 'Vega', city});
});
