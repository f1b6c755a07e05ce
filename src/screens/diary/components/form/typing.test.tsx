import {launchApp, tap, type} from '../../../../../test/app';

const mockRenderedFields = new Set();

jest.mock('../../../../ui/form/Field', () => {
  const {Profiler} = require('react');
  const {Field} = jest.requireActual('../../../../ui/form/Field');
  return {
    Field: props => (
      <Profiler id={props.label} onRender={id => mockRenderedFields.add(id)}>
        <Field {...props} />
      </Profiler>
    ),
  };
});

test.each(['Artist', 'Venue', 'Price', 'How did the night feel?'])(
  'typing in “%s” renders no other field',
  async label => {
    await launchApp();
    await tap('Add a show');
    await tap('More about the night');
    mockRenderedFields.clear();

    await type(label, '1');
    await type(label, '19');

    expect([...mockRenderedFields]).toEqual([label]);
  },
);
