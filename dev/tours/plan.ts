import type {Tour} from '../scripts/screens';

export const tour: Tour = async (app, snap) => {
  await app.open();
  await app.openTab('Plan');
  await snap('fresh');
  await app.tap('Battle: Bucket list');
  await snap('battle-empty');
  await app.tap('Back');
  await app.tap(/^Bucket list/);
  await snap('bucket-empty');
  await app.tap('Add a goal');
  await app.choose('Venue');
  await app.type('Venue name', 'red');
  await snap('goal-form');

  await app.open('/?sample');
  await app.openTab('Plan');
  await snap('tab');
  await app.tap(/^Bucket list/);
  await snap('bucket');
  await app.tap('Back');
  await app.tap('Inspiration');
  await snap('inspiration');
  await app.tap('Back');
  await app.tap(/^Songs to hear/);
  await snap('songs');
  await app.tap('Add a song');
  await snap('song-form');
  await app.tap('Dismiss');
  await app.tap('Back');

  await app.tap('Battle: Best shows');
  await snap('battle');
  await app
    .button(/^Choose/)
    .last()
    .hover();
  await app.page.mouse.down();
  await app.page.mouse.move(60, 400, {steps: 8});
  await snap('battle-swipe');
  await app.page.mouse.up();
  await app.choose('Ranking');
  await snap('ranking');
  await app.tap('Back');

  await app.openTab('Diary');
  await app.tap('Add a show');
  await app.type('Artist', 'The Cure');
  await app.choose('Last night');
  await app.choose('Superfan');
  await app.tap('Save show');
  await snap('celebration');
};
