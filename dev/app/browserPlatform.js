import axios from 'axios';
import { TextDatePicker } from '../fakes/TextDatePicker';

const KEYCHAIN_ENTRY_NAME = 'dev-keychain';
const SNAPSHOT_KEY = 'widgetSnapshot';

/** Creates an axios instance on the browser's own transport. */
export function createHttpClient(baseUrl) {
  return axios.create({ baseURL: baseUrl });
}

/**
 * Creates the browser preview's stand-ins for the services that need a phone.
 * @returns {Pick<import('@/services/interfaces').Services, 'keychain' | 'network' | 'documents' | 'widgets' | 'applyNativeTheme' | 'DatePicker'>}
 */
export function createServices() {
  return {
    keychain: {
      readKey: async () => localStorage.getItem(KEYCHAIN_ENTRY_NAME),
      saveKey: async (apiKey) => localStorage.setItem(KEYCHAIN_ENTRY_NAME, apiKey),
      deleteKey: async () => localStorage.removeItem(KEYCHAIN_ENTRY_NAME),
    },
    network: { onChange: subscribeToConnection },
    documents: createBrowserDocuments(),
    // Stored as on a phone, so that the benchmark counts the snapshot's bytes.
    widgets: {
      publish: async (snapshot) => localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot)),
    },
    applyNativeTheme: () => {},
    DatePicker: TextDatePicker,
  };
}

function subscribeToConnection(listener) {
  const subscription = new AbortController();
  const reportState = () => listener(navigator.onLine);
  window.addEventListener('online', reportState, { signal: subscription.signal });
  window.addEventListener('offline', reportState, { signal: subscription.signal });
  reportState();
  return () => subscription.abort();
}

// A page cannot write a PDF, so a statement opens as HTML in a new tab, ready to print.
function createBrowserDocuments() {
  const fileNamesByUri = new Map();

  function createFile(content, type, fileName) {
    const uri = URL.createObjectURL(new Blob([content], { type: `${type};charset=utf-8` }));
    fileNamesByUri.set(uri, fileName);
    return uri;
  }

  return {
    createPdf: async ({ html, fileName }) => createFile(html, 'text/html', fileName),
    createTextFile: async ({ text, fileName }) => createFile(text, 'text/csv', fileName),
    async share({ uri, format }) {
      const target =
        format === 'pdf' ? { target: '_blank' } : { download: fileNamesByUri.get(uri) };
      Object.assign(document.createElement('a'), { href: uri, ...target }).click();
    },
    async deleteAll() {
      fileNamesByUri.forEach((_, uri) => URL.revokeObjectURL(uri));
      fileNamesByUri.clear();
    },
  };
}
