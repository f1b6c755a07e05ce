import {CARD_GROUPS} from '../../src/domain/sharing/catalogue';
import type {Tour} from '../scripts/screens';

export const tour: Tour = async (app, snap) => {
  await app.open();
  await app.openTab('Share');
  await snap('empty');
  await app.tap(/^Mini wrap-up/);
  await snap('editor-empty');

  await app.open('/?sample=free');
  await app.openTab('Share');
  await snap('locked');

  await app.open('/?sample');
  await app.openTab('Share');
  for (const [index, group] of Object.keys(CARD_GROUPS).entries()) {
    await app.choose(group);
    await snap(`gallery-${index + 1}`);
  }
  await app.choose('Recaps');
  await app.tap('Spending receipt');
  await app.page.getByRole('checkbox', {name: 'Hide prices'}).click();
  await snap('editor');
  await app.tap('Back');

  await app.openTab('Diary');
  await app.tap(/Talking Heads/);
  await snap('concert');
  await app.tap('Share stub');
  await snap('stub');
  await app.tap('Choose a show');
  await snap('subjects');
  await app.tap(/^IDLES, /);
  await app.tap('Choose a photo');
  await snap('photos');
  await app.choose('Photo 2');
  await app.tap('Adjust photo');
  await snap('adjust');
  await app.tap('Make a video');
  await snap('recording');
  await app.heading('Your video is ready').waitFor({timeout: 180_000});
  await snap('video');
};
