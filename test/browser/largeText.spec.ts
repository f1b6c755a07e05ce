import type {Locator} from '@playwright/test';
import {pickFile} from '../../dev/scripts/importSteps';
import {expect, test} from './fixtures';

const SCREEN = {width: 360, height: 780};

test.use({viewport: SCREEN});
test.beforeEach(({app}) => app.enlargeText(2));

const isCutOff = (text: Locator) =>
  text.evaluate(
    ({scrollWidth, clientWidth, scrollHeight, clientHeight}) =>
      scrollWidth > clientWidth || scrollHeight > clientHeight,
  );

const lineCount = (text: Locator) =>
  text.evaluate(element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return new Set([...range.getClientRects()].map(({top}) => top)).size;
  });

test('small type doubles while a title stops at its cap', async ({app}) => {
  await app.open();

  await expect(app.page.getByText('Add a show')).toHaveCSS('font-size', '32px');
  await expect(app.heading('Diary')).toHaveCSS('font-size', '44px');
});

test('the longest tab name is whole', async ({app}) => {
  await app.open();

  expect(await isCutOff(app.page.getByText('Settings'))).toBe(false);
});

test('a screen’s title is whole', async ({app}) => {
  await app.open();
  await app.openTab('Settings');

  await app.tap(/^Back up and export/);

  expect(await isCutOff(app.heading('Back up and export'))).toBe(false);
});

test('a show’s card has its whole venue and city', async ({app}) => {
  await app.open('/?sample');

  const place = app.page.getByText('Brixton Academy · London').first();

  expect(await isCutOff(place)).toBe(false);
});

test('an amount of money stays on one line', async ({app}) => {
  await app.open('/?sample');
  await app.openTab('Stats');
  await app.tap('Library');

  await app.tap(/^Wolf Alice/);

  expect(await lineCount(app.button(/^Spent/).getByText(/^£/))).toBe(1);
});

test('every choice for a duplicate stays on screen', async ({app}) => {
  await app.open();
  await app.tap('Import');
  const csv = 'Date,Band\n2018-11-23,Low';
  await pickFile(app, /^Spreadsheet/, 'gigs.csv', csv);
  await app.tap(/^Preview/);
  await app.tap('Import 1 show');
  await app.choose('Fan');
  await app.tap('Save to my diary');
  await app.tap('Import more');

  await pickFile(app, /^Spreadsheet/, 'gigs.csv', csv);
  await app.tap(/^Preview/);

  await expect(app.page.getByRole('radiogroup', {name: 'Low'})).toBeInViewport({
    ratio: 1,
  });
});

test('a long placeholder is whole', async ({app}) => {
  await app.open('/?sample');

  await app.tap(/^Search/);

  expect(await isCutOff(app.page.getByText(/friend or note$/))).toBe(false);
});

test('a tap on a placeholder reaches its field', async ({app}) => {
  await app.open();
  await app.tap('Add a show');

  await app.textbox('Venue').click();

  await expect(app.textbox('Venue')).toBeFocused();
});

test('a long pinned error leaves most of the screen to the page', async ({
  app,
}) => {
  await app.open();
  await app.tap('Import');

  await pickFile(app, /^Spreadsheet/, 'gigs.bin', new Uint8Array(64));

  const error = await app.page.getByRole('alert').boundingBox();
  expect(error?.y).toBeGreaterThan(0.75 * SCREEN.height);
});

test('a sheet that a pinned bar opens has full-size text', async ({app}) => {
  await app.open();
  await app.tap('Add a show');
  await app.type('Artist', 'Low');

  await app.tap('Close');

  await expect(app.page.getByText('Keep editing')).toHaveCSS(
    'font-size',
    '32px',
  );
});

test('a refused save brings the missing answer into view', async ({app}) => {
  await app.open();
  await app.tap('Add a show');
  await app.type('Artist', 'Low');
  await app.choose('Last night');

  await app.tap('Save show');

  await expect(
    app.page.getByText('Choose how well you knew them.'),
  ).toBeInViewport({ratio: 1});
});
