import * as SecureStore from 'expo-secure-store';
import DatePicker from '@/platform/DatePicker';
import { createDocuments } from '@/platform/documents';
import { applyNativeTheme } from '@/platform/nativeTheme';
import { createNetwork } from '@/platform/network';
import { createWidgets } from '@/platform/widgets';

export { registerBackgroundWork } from '@/platform/backgroundWork';
// The release's client without its HTTPS check, because the dev backend has no certificate.
export { createFetchClient as createHttpClient } from '@/platform/httpClient';

// Separate from the production entry, so that a test key never replaces a real one.
const KEYCHAIN_ENTRY_NAME = 'dev-keychain';

/**
 * Creates the services of a development build that use the phone itself.
 * @returns {Pick<import('@/services/interfaces').Services, 'keychain' | 'network' | 'documents' | 'widgets' | 'applyNativeTheme' | 'DatePicker'>}
 */
export function createServices() {
  return {
    keychain: {
      readKey: () => SecureStore.getItemAsync(KEYCHAIN_ENTRY_NAME),
      saveKey: (apiKey) => SecureStore.setItemAsync(KEYCHAIN_ENTRY_NAME, apiKey),
      deleteKey: () => SecureStore.deleteItemAsync(KEYCHAIN_ENTRY_NAME),
    },
    network: createNetwork(),
    documents: createDocuments(),
    widgets: createWidgets(),
    applyNativeTheme,
    DatePicker,
  };
}
