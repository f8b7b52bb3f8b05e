import * as SecureStore from 'expo-secure-store';
import { createPhoneMediaStore } from '../../dev/standIns/phoneMediaStore';
import { authPersistence } from '../../src/api/authPersistence';
import { createErrorReporter } from '../../src/services/errorService';
import { defineMediaStoreContract } from '../contracts/mediaStoreContract.mjs';
import { contentsByUri } from './support/memoryFileSystem';

jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn() }));
jest.mock('firebase/auth', () => ({ getReactNativePersistence: (storage) => storage }));

describe('the phone media store', () => {
  defineMediaStoreContract(test, () => ({
    mediaStore: createPhoneMediaStore(),
    createFile: (text) => {
      contentsByUri.set('file:///picked.jpg', text);
      return 'file:///picked.jpg';
    },
    readText: (uri) => contentsByUri.get(uri) ?? null,
  }));
});

test('the sign-in is stored under a key that SecureStore accepts', async () => {
  await authPersistence.setItem('firebase:authUser:key:[DEFAULT]', '{}');
  expect(SecureStore.setItemAsync.mock.calls[0][0]).toMatch(/^[\w.-]+$/);
});

test('a crash record leaves out the error message', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const api = { callFunction: jest.fn(async () => ({})) };
  await createErrorReporter(api)(new Error('Cannot save "Mr Jones\n at bed 4"'), 'render');

  const [, crash] = api.callFunction.mock.calls[0];
  expect(crash.stack).toContain('phoneAdapters.test.js');
  expect(JSON.stringify(crash)).not.toMatch(/Jones|bed 4/);
});
