import {fireEvent, render, screen} from '@testing-library/react-native';
import {meanwhile, settle, tap} from '../../../test/app';
import {openDiary} from '../../../test/diary';
import {ServicesContext} from '../../services/ServicesContext';
import {DiaryProvider} from '../launch/DiaryProvider';
import {PaywallProvider} from '../paywall/PaywallProvider';
import {ReminderSettings} from './ReminderSettings';

async function showRows() {
  const {services} = await openDiary({
    tier: 'free',
    shows: [{artist: 'Wolf Alice', rating: 5}],
  });
  render(
    <ServicesContext value={services}>
      <DiaryProvider>
        <PaywallProvider>
          <ReminderSettings />
        </PaywallProvider>
      </DiaryProvider>
    </ServicesContext>,
  );
  await settle();
  return services;
}

test('the switch stops anniversaries', async () => {
  const {reminders} = await showRows();

  await meanwhile(() =>
    fireEvent(
      screen.getByRole('switch', {name: 'Anniversaries'}),
      'valueChange',
      false,
    ),
  );

  expect(reminders.scheduler.all()).toEqual([]);
});

test('widgets lead through the paywall to a preview of the user’s own', async () => {
  await showRows();

  await tap(/^Widgets/);
  await tap('Start 14-day free trial');

  expect(await screen.findByText('Wolf Alice')).toBeOnTheScreen();
});

test('a phone that delays notifications is offered the setting that stops it', async () => {
  const {reminders, lifecycle} = await showRows();
  reminders.permission.isPunctual = false;
  await meanwhile(() => lifecycle.comeForward());

  await tap(/^Get reminders on time/);

  expect(reminders.permission.isPunctual).toBe(true);
});
