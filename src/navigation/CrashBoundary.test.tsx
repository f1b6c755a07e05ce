import {screen} from '@testing-library/react-native';
import {launchApp, tap} from '../../test/app';

/** Opens a show whose page throws as it draws its banner. */
async function openCrashingShow() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {services} = await launchApp({
    shows: [{photos: [{id: 'cover', cropJson: null}]}],
  });
  const fault = jest
    .spyOn(services.photoFiles, 'uri')
    .mockImplementation((_, size) => {
      if (size === 'full') {
        throw new Error('A fault in one screen');
      }
      return 'file:///small.jpg';
    });
  await tap(/^Wolf Alice/);
  return fault;
}

test('a screen that crashes offers the way back', async () => {
  await openCrashingShow();

  await tap('Go back');

  expect(screen.getByRole('heading', {name: 'Diary'})).toBeVisible();
});

test('a screen that crashed can be tried again', async () => {
  const fault = await openCrashingShow();
  fault.mockRestore();

  await tap('Try again');

  expect(screen.getByRole('heading', {name: 'Wolf Alice'})).toBeVisible();
});
