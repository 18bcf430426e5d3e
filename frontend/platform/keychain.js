import * as SecureStore from 'expo-secure-store';

// The iOS widget reads this item, so its name and group are repeated in targets/widgets.
export const APP_GROUP = 'group.com.rackyield.app';
export const KEY_ITEM_NAME = 'apiKey';

// Background refresh runs while the phone is locked. The key never enters a backup.
const OPTIONS = {
  accessGroup: APP_GROUP,
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** @type {import('@/services/interfaces').Keychain} */
export const keychain = {
  readKey: () => SecureStore.getItemAsync(KEY_ITEM_NAME, OPTIONS),
  saveKey: (apiKey) => SecureStore.setItemAsync(KEY_ITEM_NAME, apiKey, OPTIONS),
  deleteKey: () => SecureStore.deleteItemAsync(KEY_ITEM_NAME, OPTIONS),
};
