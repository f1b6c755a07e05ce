import {screen} from '@testing-library/react-native';
import {choose, settle, tap} from '../../../../test/app';
import {openGallery} from '../../../../test/cards';

async function openEditor() {
  const {cards} = await openGallery();
  await choose('Stubs');
  await tap('Box office');
  return cards;
}

test('one tap sends the image to Stories', async () => {
  const cards = await openEditor();

  await tap('Send to Stories');

  expect(cards.shared).toEqual([{to: 'stories', mimeType: 'image/png'}]);
});

test('without Instagram the share sheet opens', async () => {
  const cards = await openEditor();
  cards.hasInstagram = false;

  await tap('Send to Stories');

  expect(cards.shared).toEqual([{to: 'sheet', mimeType: 'image/png'}]);
});

test.each([
  ['image', /image couldn’t be made/],
  ['sharing', /couldn’t be handed over/],
])('a failure of the %s is told', async (part, message) => {
  const cards = await openEditor();
  cards.broken = part;

  await tap('Send to Stories');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a video shows its progress', async () => {
  await openEditor();

  await tap('Make a video');

  expect(screen.getByText(/^Making your video… [1-9]\d?%/)).toBeVisible();
});

test('a finished video can be sent to Stories', async () => {
  const cards = await openEditor();

  await tap('Make a video');
  await settle();
  await settle();
  await tap('Send video to Stories');

  expect(cards.shared).toEqual([{to: 'stories', mimeType: 'video/mp4'}]);
});

test('Cancel stops the recording, and is no error', async () => {
  const cards = await openEditor();

  await tap('Make a video');
  await tap('Cancel');
  await settle();

  expect(cards.framesRecorded).toBeLessThan(90);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed video offers the image', async () => {
  const cards = await openEditor();
  cards.broken = 'video';

  await tap('Make a video');
  await tap('Share the image');

  expect(cards.shared).toEqual([{to: 'sheet', mimeType: 'image/png'}]);
});
