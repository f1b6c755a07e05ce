import {fireEvent, render, screen} from '@testing-library/react-native';
import {OptionList} from './OptionList';

const COUNTRIES = [
  {value: 'BN', label: 'Brunei', keywords: ['Negara Brunei Darussalam']},
  {value: 'GN', label: 'Guinea'},
  {value: 'NP', label: 'Nepal'},
];

const showList = value =>
  render(
    <OptionList
      listOptions={() => COUNTRIES}
      value={value}
      onPick={jest.fn()}
    />,
  );

const listed = () =>
  screen.getAllByText(/Brunei|Guinea|Nepal/).map(row => row.props.children);

test('the chosen option heads the list', () => {
  showList('GN');

  expect(listed()).toEqual(['Guinea', 'Brunei', 'Nepal']);
});

test('a name that starts as typed comes before a keyword that does', () => {
  showList(null);

  fireEvent.changeText(screen.getByLabelText('Search the list'), 'ne');

  expect(listed()).toEqual(['Nepal', 'Brunei', 'Guinea']);
});
