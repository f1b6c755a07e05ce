import {failureFrom} from './failure';

test.each([
  'database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file “a.jpg” because the volume “User” is out of space.',
])('“%s” is told as a full phone', message => {
  expect(failureFrom(new Error(message)).code).toBe('storageFull');
});
