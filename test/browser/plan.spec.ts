import {range} from 'es-toolkit/math';
import {expect, test} from './fixtures';

async function swipeInBattle(app, distance) {
  await app.open('/?sample');
  await app.openTab('Plan');
  await app.tap('Battle: Songs to hear');
  const cards = [0, 1].map(index => app.button(/^Choose/).nth(index));
  const labels = await Promise.all(
    cards.map(card => card.getAttribute('aria-label')),
  );
  const {x, y} = await cards[distance > 0 ? 0 : 1].boundingBox();

  await app.page.mouse.move(x + 80, y + 80);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 80 + distance, y + 80, {steps: 20});
  await app.page.mouse.up();
  await app.choose('Ranking');
  return labels.map(label => /^Choose ([^,]+)/.exec(label)[1]);
}

async function pasteIntoNewFestival(app, timetable) {
  await app.open();
  await app.openTab('Plan');
  await app.tap(/^Plan a festival/);
  await app.tap('Start 14-day free trial');
  await app.type('Festival name', 'Green Man');
  for (const [label, day] of [
    ['First day', '2025-08-15'],
    ['Last day', '2025-08-17'],
  ]) {
    await app.tap(`${label}: not set`);
    await app.page.getByLabel(`${label} picker`).fill(day);
    await app.tap('Done');
    await expect(app.button('Done')).toBeHidden();
  }
  await app.tap('Save festival');
  await app.tap('Paste or import');
  await app.type('Timetable or line-up', timetable);
  await app.tap('Preview');
  await app.tap(/^Import \d+ sets/);
}

for (const [way, distance, side] of [
  ['left', -140, 0],
  ['right', 140, 1],
]) {
  test(`a swipe to the ${way} picks the song on the ${way}`, async ({
    app,
    page,
  }) => {
    const titles = await swipeInBattle(app, distance);

    await expect(page.getByLabel(/1016 points · 1 battle/)).toContainText(
      titles[side],
    );
  });
}

test('a swipe that stops short picks nothing', async ({app, page}) => {
  await swipeInBattle(app, 35);

  await expect(page.getByLabel(/0 battles/).first()).toBeVisible();
  await expect(page.getByLabel(/1 battle/)).toHaveCount(0);
});

test('a pasted timetable leads to a set in the Diary', async ({app}) => {
  await pasteIntoNewFestival(
    app,
    'Saturday\nMountain\n19:00-20:00 Big Thief\n20:30-21:45 Wet Leg',
  );

  await app.tap('Big Thief, 19:00–20:00, Mountain');
  await app.tap('Mark as seen');
  await app.choose('Fan');
  await app.button(/^Big Thief, .*Seen$/).waitFor();
  await app.tap('Back');
  await app.openTab('Diary');

  await expect(
    app.button(/^Big Thief, .*16 August 2025, Attended, Festival/),
  ).toBeVisible();
});

test('scrolling across 100 stages swaps the sets that are mounted', async ({
  app,
  page,
}) => {
  await pasteIntoNewFestival(
    app,
    range(100)
      .map(index => `19:00-20:00 Act ${index} @ Stage ${index}`)
      .join('\n'),
  );
  await app.button(/^Act 0,/).hover();

  await page.mouse.wheel(20_000, 0);

  await expect(app.button(/^Act 99,/)).toBeInViewport();
  await expect(page.getByText('Stage 99')).toBeInViewport();
  expect(await app.button(/^Act \d+,/).count()).toBeLessThan(10);
});
