import {screen} from '@testing-library/react-native';
import {mountApp, openTab} from './app';
import {openDiary, type DiarySetup} from './diary';
import {FakeCardServices} from './fakes/FakeCardServices';

export async function openGallery(setup: DiarySetup = {shows: [{}]}) {
  const phone = await openDiary(setup);
  const cards = new FakeCardServices();
  await mountApp({...phone.services, cards});
  await openTab('Share');
  return {...phone, cards};
}

/** What is printed on a card. It is drawn as SVG, which queries for text do not see. */
export function wordsOn(card = screen.getByRole('img', {name: /preview$/})) {
  return card
    .findAll(node => node.type === 'RNSVGTSpan')
    .map(node => node.props.content)
    .join(' ');
}
