import * as SecureStore from 'expo-secure-store';
import { deviceSecureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

it('stores a value for this device only', async () => {
  await deviceSecureStorage.setItem('auth-token', 'secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('auth-token', 'secret', { keychainAccessible: 1 });
});
