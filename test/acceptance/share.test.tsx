import {fireEvent, screen} from '@testing-library/react-native';
import {choose, launchApp, settle, tap} from '../app';
import {openGallery, wordsOn} from '../cards';
import {allShows} from '../diary';

async function tick(name) {
  fireEvent.press(screen.getByRole('checkbox', {name}));
  await settle();
}

async function openStub(show = {}, tier = 'subscriber') {
  const phone = await launchApp({shows: [show], tier});
  await tap(/Wolf Alice/);
  await tap('Share stub');
  return phone;
}

describe('stubs', () => {
  test.each(['Box office', 'Backstage laminate', 'Wristband', 'Photo ticket'])(
    'check 12: a screening carries the cinema badge on the %s',
    async style => {
      await openStub({type: 'screening'});

      await choose(style);

      expect(
        screen.getByRole('img', {name: `${style} preview`}),
      ).toHaveTextContent(/Cinema/);
    },
  );

  test('a show remembers its style', async () => {
    await openStub();

    await choose('Wristband');
    await tap('Back');
    await tap('Share stub');

    expect(screen.getByRole('radio', {name: 'Wristband'})).toBeChecked();
  });

  test('a locked style opens the paywall', async () => {
    await openStub({}, 'free');

    await choose('Wristband');

    expect(screen.getByText('Share every card')).toBeOnTheScreen();
  });

  test('zooming by button saves the crop with the show’s photo', async () => {
    const {diary} = await openStub({photos: [{id: 'stage', cropJson: null}]});

    await tap('Adjust photo');
    await tap('Zoom in');

    const [show] = await allShows(diary);
    expect(JSON.parse(show.photos[0].cropJson)).toEqual({
      zoom: 1.25,
      x: 0.5,
      y: 0.5,
    });
  });

  test('refused photo access is explained', async () => {
    const {services} = await openStub();
    services.photoPicker.nextPick = {status: 'denied'};

    await tap('Choose a photo');
    await tap('Pick from your phone');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /isn’t allowed to see your photos/,
    );
  });
});

describe('the gallery', () => {
  test('a card without enough data says what would fill it', async () => {
    await openGallery();

    expect(
      screen.getByRole('button', {
        name: 'Spending receipt, Add a ticket price to a show.',
      }),
    ).toBeOnTheScreen();
  });

  test('a locked card opens the paywall', async () => {
    await openGallery({shows: [{}], tier: 'free'});

    await tap('Year in review, locked');

    expect(screen.getByText('Share every card')).toBeOnTheScreen();
  });

  test('the mini wrap-up is free', async () => {
    await openGallery({shows: [{}], tier: 'free'});

    await tap('Mini wrap-up');

    expect(wordsOn()).toContain('Wolf Alice');
  });
});

describe('the editor', () => {
  test('another period redraws the card', async () => {
    await openGallery({shows: [{}, {artist: 'Mogwai', date: '2019-03-02'}]});
    await tap('Line-up poster');

    await tap('Year: 2026');
    await tap('2019, 1 show');

    expect(wordsOn()).toContain('MOGWAI');
  });

  test('another subject redraws the card', async () => {
    await openGallery({shows: [{}, {artist: 'Mogwai'}]});
    await choose('Favourites');
    await tap('Artist history');

    await tap('Choose an artist');
    await tap('Wolf Alice');

    expect(wordsOn()).toContain('WOLF ALICE');
  });

  test('hidden names leave the card', async () => {
    await openGallery({shows: [{companions: ['Priya']}]});
    await choose('Favourites');
    await tap('Crew');
    expect(wordsOn()).toContain('Priya');

    await tick('Hide names');

    expect(wordsOn()).not.toContain('Priya');
  });

  test('hidden prices are hidden in the export too', async () => {
    const {cards} = await openGallery({
      shows: [{priceMinor: 4850, currency: 'GBP'}],
    });
    let exported;
    cards.onPhotograph = () =>
      (exported = wordsOn(
        screen.getByTestId('captured', {includeHiddenElements: true}),
      ));
    await tap('Spending receipt');

    await tick('Hide prices');
    await tap('Send to Stories');

    expect(exported).toContain('WOLF ALICE **.** TOTAL GBP **.**');
  });
});
