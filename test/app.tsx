import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../App';
import type {CoreServices} from '../src/services/Services';
import {openDiary, type DiarySetup} from './diary';
import {FakeCardServices} from './fakes/FakeCardServices';
import {FakeDateTimePicker} from './fakes/FakeDateTimePicker';
import {FakeMapView} from './fakes/FakeMapView';
import {FakePdfView} from './fakes/FakePdfView';

// With fake timers, animations take no real time and a slow machine cannot make a test time out.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Lets queries, sheets and transitions run to their end. */
export async function settle() {
  for (let step = 0; step < 6; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(150));
  }
}

export function appOn(services: CoreServices) {
  return (
    <App
      services={{
        cards: new FakeCardServices(),
        ...services,
        DateTimePicker: FakeDateTimePicker,
        MapView: FakeMapView,
        PdfView: FakePdfView,
      }}
    />
  );
}

export async function mountApp(services: CoreServices) {
  render(appOn(services));
  await settle();
}

/** Mounts the whole app on a fake phone. */
export async function launchApp(setup?: DiarySetup) {
  const phone = await openDiary(setup);
  await mountApp(phone.services);
  return phone;
}

async function press(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await settle();
}

export const tap = (name: string | RegExp) => press('button', name);
export const choose = (name: string | RegExp) => press('radio', name);
export const openTab = (name: string) => tap(new RegExp(`^${name}, tab`));

export async function flip(name: string) {
  const control = await screen.findByRole('switch', {name});
  fireEvent(control, 'valueChange', !control.props.value);
  await settle();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

/** Does something to the phone from outside the app, such as moving its clock. */
export async function meanwhile(action: () => unknown) {
  await act(async () => {
    await action();
  });
  await settle();
}

/** Opens the form and fills in the least that it accepts. */
export async function startShow(artist = 'Wolf Alice') {
  await tap('Add a show');
  await type('Artist', artist);
  await choose('Last night');
  await choose('Fan');
}
