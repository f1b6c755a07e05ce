import type {Driver} from '../scripts/Driver';
import type {Tour} from '../scripts/screens';

function scrollTo(app: Driver, heading: string | RegExp): Promise<void> {
  return app
    .heading(heading)
    .first()
    .evaluate(element => element.scrollIntoView({block: 'center'}));
}

const overview: Tour = async (app, snap) => {
  await snap('all-time');
  await scrollTo(app, 'Most seen');
  await snap('heat-map');
  await scrollTo(app, 'Favourite venues');
  await snap('rankings');
  await scrollTo(app, 'Size of the room');
  await snap('mixes');
  await app.tap(/^Arena/);
  await snap('shows');
  await app.tap('Back');
  await app.tap(/^Spent/);
  await snap('spending');
  await app.tap('Back');

  const lastYear = new Date().getFullYear() - 1;
  await app.tap(/^Year/);
  await snap('years');
  await app.tap(new RegExp(`^${lastYear},`));
  await snap('year');
  await scrollTo(app, 'Most seen');
  await snap('year-heat-map');
  await scrollTo(app, 'Shows by month');
  await snap('year-columns');
  await app.tap(/^Month/);
  await app.tap(/^August \d+,/);
  await app.button(/^21 Aug/).scrollIntoViewIfNeeded();
  await snap('month');
  await app.tap('List: Nights out');
  await snap('month-list');
  await app.button('Close sheet').click({position: {x: 10, y: 10}});
  await app.choose('All time');
};

const profiles: Tour = async (app, snap) => {
  await app.tap('Library');
  await snap('library');
  await app.tap(/^Wolf Alice/);
  await snap('artist');
  await scrollTo(app, 'How well you knew them');
  await snap('artist-history');
  await scrollTo(app, 'Shows');
  await snap('artist-shows');
  await app.tap(/^Last time/);
  await scrollTo(app, 'Setlist');
  await snap('song-firsts');
  await app.tap(/ time$/);
  await snap('song');
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Back');
  await app.choose('Crew');
  await app.tap(/^Tom/);
  await snap('companion');
  await app.tap('Rename');
  await app.type('Name', 'Priya');
  await app.tap('Save name');
  await snap('rename-taken');
  await app.type('Name', 'Priyah');
  await app.tap('Save name');
  await app.tap('Back');
  await app.tap('Tidy up');
  await app.choose('Crew');
  await snap('tidy-up');
  await app.tap(/^Merge/);
  await snap('merge');
  await app.tap('Keep “Priya”');
  await app.tap('Back');
  await app.tap('Back');
  await app.tap(/^Discoveries/);
  await snap('discoveries');
  await app.page.getByRole('switch').first().click();
  await app.choose('Graduated');
  await snap('graduated');
  await app.tap('Back');
};

const map: Tour = async (app, snap) => {
  await app.tap('Venue map');
  await app.page.locator('[aria-label="Map view"] path[d^="M"]').waitFor();
  await snap('map');
  await app.tap(/^\d\d venues$/);
  await snap('map-closer');
  await app.tap(/^Paradiso/);
  await snap('venue');
  await app.tap('Edit venue');
  await app.type(
    'Name',
    'The Royal Amalgamated Society of Tramway Workers’ Social Club',
  );
  await app.type('Coordinates', '');
  await app.tap('Save venue');
  await snap('venue-long-name');
  await app.tap('Back');
  await app.choose(/with no pin/);
  await snap('no-pin');
  await app.tap(/^The Royal/);
  await app.tap('Drop a pin');
  await app.page.getByRole('img', {name: 'Map view'}).click();
  await snap('drop-pin');
  await app.tap('Use this place');
  await snap('edit-venue');
  await app.tap('Save venue');
  await app.page.context().setOffline(true);
  await app.choose('List');
  await snap('map-offline');
  await app.page.context().setOffline(false);
};

export const tour: Tour = async (app, snap) => {
  await app.open();
  await app.openTab('Stats');
  await snap('empty');
  await app.tap('Add a show');
  await app.type(
    'Artist',
    'The World Is a Beautiful Place & I Am No Longer Afraid to Die',
  );
  await app.choose('Last night');
  await app.choose('Fan');
  await app.tap('Save show');
  await app.tap('Back');
  await snap('one-show');
  await scrollTo(app, 'Most seen');
  await snap('one-show-charts');

  await app.open('/?sample=free');
  await snap('on-this-day');
  await app.openTab('Stats');
  await app.tap('Library');
  await snap('library-free');

  await app.open('/?sample');
  await app.openTab('Stats');
  await overview(app, snap);
  await profiles(app, snap);
  await map(app, snap);
};
