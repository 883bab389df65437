import type {
  DeviceServices,
  ImagePickerResult,
} from '../../src/services/DeviceServices';
import { blobFileSystem } from './blobFileSystem';
import {
  BrowserDateTimePicker,
  BrowserPdfView,
  BrowserWebView,
} from './browserViews';

const TOKENS_KEY = 'dev.tokens';

function pickImages(maxImageCount: number): Promise<ImagePickerResult> {
  if (localStorage.getItem('dev.photoPermission') === 'denied') {
    return Promise.resolve({ status: 'permissionDenied' });
  }
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: maxImageCount > 1,
  });
  return new Promise(resolve => {
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const files = Array.from(input.files ?? []).slice(0, maxImageCount);
      const images = files.map(file => ({
        uri: URL.createObjectURL(file),
        fileName: file.name,
        mimeType: file.type,
      }));
      resolve({ status: 'picked', images });
    };
    input.click();
  });
}

function subscribeToConnectivity(
  listener: (isConnected: boolean) => void,
): () => void {
  const notifyListener = () => listener(navigator.onLine);
  window.addEventListener('online', notifyListener);
  window.addEventListener('offline', notifyListener);
  notifyListener();
  return () => {
    window.removeEventListener('online', notifyListener);
    window.removeEventListener('offline', notifyListener);
  };
}

export const browserDeviceServices: DeviceServices = {
  tokenStore: {
    loadTokens: async () =>
      JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
    saveTokens: async tokens =>
      localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
  },
  keyValueStorage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  connectivity: { subscribe: subscribeToConnectivity },
  imagePicker: {
    pickImages,
    openPermissionSettings: async () =>
      localStorage.removeItem('dev.photoPermission'),
  },
  fileSystem: blobFileSystem,
  shareSheet: {
    shareLink: async ({ url, message }) =>
      window.alert(`Share sheet\n\n${message}\n${url}`),
    shareFile: async file =>
      Object.assign(document.createElement('a'), {
        href: file.uri,
        download: file.fileName,
      }).click(),
  },
  clipboard: { copyText: text => void navigator.clipboard.writeText(text) },
  locale: {
    getCountry: () => new Intl.Locale(navigator.language).region ?? null,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  openExternalUrl: async url => void window.open(url),
  WebView: BrowserWebView,
  PdfView: BrowserPdfView,
  DateTimePicker: BrowserDateTimePicker,
};
