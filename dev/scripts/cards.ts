// Exports every card through the app's own editor: npm run cards -- DIR [--diary long] [--card receipt]
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {CARD_GROUPS, CARDS} from '../../src/domain/sharing/catalogue';
import {Driver} from './Driver';
import {withPreview} from './withPreview';

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {diary: {type: 'string'}, card: {type: 'string', multiple: true}},
});
const [folder = 'build/cards'] = positionals;

withPreview(async (browser, baseURL) => {
  const page = await browser.newPage({
    baseURL,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    viewport: {width: 390, height: 844},
  });
  const app = new Driver(page);
  await app.open(values.diary ? `/?diary=${values.diary}` : '/?sample');
  await app.openTab('Share');

  const cards = Object.entries(CARD_GROUPS).flatMap(([group, ids]) =>
    ids.map(id => ({group, id})),
  );
  for (const [index, {group, id}] of cards.entries()) {
    if (values.card && !values.card.includes(id)) {
      continue;
    }
    const {title, needs} = CARDS[id];
    await app.choose(group);
    await app.tap(new RegExp(`^${title}`));
    if (await app.button('Share or save image').isEnabled()) {
      const image = await app.download('Share or save image');
      await image.saveAs(
        join(folder, `${String(index + 1).padStart(2, '0')}-${id}.png`),
      );
    } else {
      console.log(`This diary has too little for “${title}”. ${needs}`);
    }
    await app.tap('Back');
  }
  console.log(`Saved the cards in ${folder}`);
});
