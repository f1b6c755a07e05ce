import {secretStore} from './secretStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () => false,
  setGenericPassword: async () => false,
}));

test('an empty keychain reads as no secret', async () => {
  expect(await secretStore.read()).toBeNull();
});

test('a secret that the keychain did not store is an error', async () => {
  await expect(secretStore.write('secret')).rejects.toThrow('did not store');
});
