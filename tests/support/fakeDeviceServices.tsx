import { View } from 'react-native';

import { blobFileSystem } from '../../dev/fakes/blobFileSystem';
import type {
  DateTimePickerProps,
  DeviceServices,
  ImagePickerResult,
  PdfViewProps,
  WebViewProps,
} from '../../src/services/DeviceServices';
import { createMemoryStorage, createMemoryTokenStore } from './memoryStorage';
import { SAMPLE_IMAGE } from './sampleImage';

export class FakeConnectivity {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribe(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => void this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;

/** Returns a device in Germany. A view's latest props are in its `mock.lastCall`. */
export function createFakeDeviceServices() {
  const storedItems = new Map<string, string>();

  const services = {
    tokenStore: createMemoryTokenStore(),
    keyValueStorage: createMemoryStorage(storedItems),
    connectivity: new FakeConnectivity(),
    imagePicker: {
      pickImages: jest.fn(
        async (_maxImageCount: number): Promise<ImagePickerResult> => ({
          status: 'picked',
          images: [SAMPLE_IMAGE],
        }),
      ),
      openPermissionSettings: jest.fn().mockResolvedValue(undefined),
    },
    fileSystem: {
      ...blobFileSystem,
      deleteFile: jest.fn(blobFileSystem.deleteFile),
    },
    shareSheet: {
      shareLink: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    clipboard: { copyText: jest.fn() },
    locale: {
      getCountry: jest.fn(() => 'DE'),
      getTimeZone: () => 'Europe/Berlin',
    },
    openExternalUrl: jest.fn().mockResolvedValue(undefined),
    WebView: jest.fn((_props: WebViewProps) => <View aria-label="Web page" />),
    PdfView: jest.fn(({ file }: PdfViewProps) => (
      <View aria-label={file.fileName} />
    )),
    DateTimePicker: jest.fn((_props: DateTimePickerProps) => (
      <View aria-label="Date and time" />
    )),
  } satisfies DeviceServices;

  return {
    ...services,
    readStoredText: () => [...storedItems.values()].join(),
  };
}
