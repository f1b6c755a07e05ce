import {storeKitBilling} from './storeKitBilling';

const offerOf = (product, privacyUrl?) =>
  storeKitBilling(
    {readProduct: async () => product},
    'all.access',
    privacyUrl,
  ).getOffer();

test.each([
  [1, 'month'],
  [12, 'year'],
])(
  'a subscription of %i months is offered by the %s',
  async (months, period) => {
    expect(await offerOf({price: '14,99 €', months})).toMatchObject({
      price: '14,99 €',
      period,
    });
  },
);

test.each([null, {price: '£4.99', months: 3}])(
  '%j is not offered',
  async product => {
    expect(await offerOf(product)).toBeNull();
  },
);

test('an offer carries the terms and the privacy policy', async () => {
  const offer = await offerOf(
    {price: '£1', months: 1},
    'https://example.com/privacy',
  );

  expect(offer.legalPages.map(page => page.title)).toEqual([
    'Terms of use',
    'Privacy policy',
  ]);
});

test('restoring answers from the purchases that it has just fetched', async () => {
  const owned = [];
  const store = {
    sync: async () => owned.push('all.access'),
    isEntitled: async id => owned.includes(id),
  };

  expect(await storeKitBilling(store, 'all.access').restore()).toEqual({
    isSubscriber: true,
  });
});
