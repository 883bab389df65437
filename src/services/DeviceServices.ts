import type { ComponentType } from 'react';

export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

/** Stores the tokens in the platform's keychain or keystore. */
export interface TokenStore {
  loadTokens(): Promise<AuthTokens | null>;
  saveTokens(tokens: AuthTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

/** Unencrypted storage. It must never receive a token, an address or an IBAN. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export type ImagePickerResult =
  | { status: 'picked'; images: LocalFile[] }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface ImagePicker {
  pickImages(maxImageCount: number): Promise<ImagePickerResult>;
  /** Opens the system settings page that holds the app's photo permission. */
  openPermissionSettings(): Promise<void>;
}

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

/** `body` is the parsed response if that is JSON. */
type DownloadResult =
  | { status: 'downloaded'; file: LocalFile }
  | { status: 'rejected'; httpStatus: number; body: unknown };

export interface FileSystem {
  /** Writes a 2xx response to the cache directory. Rejects on a network failure. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  deleteFile(file: LocalFile): Promise<void>;
  /** Returns a multipart body whose part `fieldName` is `file`. */
  createFormData(fieldName: string, file: LocalFile): Promise<FormData>;
}

/** Opens the system share sheet. Dismissing the sheet is not an error. */
export interface ShareSheet {
  shareLink(link: { url: string; message: string }): Promise<void>;
  /** `file.uri` is a file URI or a base64 data URI. */
  shareFile(file: LocalFile): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface DeviceLocale {
  /** Returns the ISO 3166-1 alpha-2 code of the device's region, if it has one. */
  getCountry(): string | null;
  /** Returns an IANA name such as "Europe/Berlin". */
  getTimeZone(): string;
}

export interface WebViewProps {
  url: string;
  /** Called before each top-level navigation. Returning false cancels it. */
  shouldLoadUrl(url: string): boolean;
  /** `progress` runs from 0 to 1. */
  onLoadProgress(progress: number): void;
  onError(): void;
}

export interface PdfViewProps {
  file: LocalFile;
  onError(): void;
}

/** Visible while mounted. Calls exactly one of `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  initialValue: Date;
  minimumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Everything that needs a device. The entry point passes an implementation to `App`. */
export interface DeviceServices {
  tokenStore: TokenStore;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  imagePicker: ImagePicker;
  fileSystem: FileSystem;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  locale: DeviceLocale;
  /** Opens `url` in the system browser or in the app that handles it. */
  openExternalUrl(url: string): Promise<void>;
  WebView: ComponentType<WebViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
