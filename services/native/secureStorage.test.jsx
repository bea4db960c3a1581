import { createFakeStorage } from '../../dev/device.fake';
import { expoModules } from '../../test/native/nativeModules';
import { createJsonStorage } from '../jsonStorage';
import { createKeychain } from '../keychain';
import { secureStorage } from './secureStorage';

const store = expoModules.ExpoSecureStore;
const EXPECTED_OPTIONS = { keychainAccessible: store.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

test('setItem stores an item for this device only', async () => {
    await secureStorage.setItem('pin', '1234');
    expect(store.setValueWithKeyAsync).toHaveBeenLastCalledWith('1234', 'pin', EXPECTED_OPTIONS);
});

test('getItem resolves the item stored under its key', async () => {
    store.getValueWithKeyAsync.mockImplementationOnce(async (key) => `value of ${key}`);
    expect(await secureStorage.getItem('pin')).toBe('value of pin');
});

test('removeItem deletes the item', async () => {
    await secureStorage.removeItem('pin');
    expect(store.deleteValueWithKeyAsync).toHaveBeenLastCalledWith('pin', EXPECTED_OPTIONS);
});

test('the library accepts the namespaced keys of the keychain', async () => {
    const preferences = createJsonStorage(createFakeStorage(), async () => 'duskpanel');
    await createKeychain({ secureStorage, preferences }).writeValue('basicLogin.a-1', 7);
    expect(store.setValueWithKeyAsync.mock.lastCall[1]).toMatch(/^[\w-]+\.basicLogin\.a-1$/);
});
