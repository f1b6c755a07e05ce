import {screen, waitFor} from '@testing-library/react-native';
import {launchApp, openTab, tap} from '../../test/app';

test('a tap outside a sheet closes it', async () => {
  await launchApp();
  await openTab('Settings');
  await tap(/^Theme/);

  await tap('Close sheet');

  await waitFor(() =>
    expect(screen.queryByRole('heading', {name: 'Theme'})).toBeNull(),
  );
});
