import {fireEvent, render, screen} from '@testing-library/react-native';
import {PhonePdfView} from './PhonePdfView';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-view-shot', () => ({}));

const ticketAt = page => (
  <PhonePdfView uri="file:///picked" page={page} onPageChange={() => {}} />
);
const nativeView = () => screen.root.findByType('Pdf');

function openTicket() {
  const commands = {setPage: jest.fn()};
  render(ticketAt(1), {createNodeMock: () => commands});
  return commands;
}

test('a page that the screen asks for is turned to', () => {
  const {setPage} = openTicket();

  screen.rerender(ticketAt(2));

  expect(setPage.mock.calls).toEqual([[2]]);
});

test('a page that the user swiped to is not turned to again', () => {
  const {setPage} = openTicket();

  fireEvent(nativeView(), 'pageChanged', 2);
  screen.rerender(ticketAt(2));

  expect(setPage).not.toHaveBeenCalled();
});

test('the page prop stays the same, so that Android does not reload the document', () => {
  openTicket();

  screen.rerender(ticketAt(2));

  expect(nativeView().props.page).toBe(1);
});
