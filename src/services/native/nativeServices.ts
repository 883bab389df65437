import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import Share from 'react-native-share';

import type { DeviceServices } from '../DeviceServices';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createConnectivity } from './connectivity';
import { createFileSystem } from './fileSystem';
import { createImagePicker } from './imagePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { deviceLocale } from './locale';
import { NativePdfView } from './NativePdfView';
import { NativeWebView } from './NativeWebView';
import { createShareSheet } from './shareSheet';
import { TemporaryDirectory } from './TemporaryDirectory';
import { createTokenStore } from './tokenStore';

export function createNativeServices(): DeviceServices {
  const temporaryDirectory = new TemporaryDirectory(
    BlobUtil.fs,
    `${BlobUtil.fs.dirs.CacheDir}/temporary`,
  );
  return {
    tokenStore: createTokenStore(Keychain),
    keyValueStorage: createAsyncStorage('fanfold'),
    connectivity: createConnectivity(NetInfo),
    imagePicker: createImagePicker(launchImageLibrary),
    fileSystem: createFileSystem(BlobUtil, temporaryDirectory),
    shareSheet: createShareSheet(Share, temporaryDirectory),
    clipboard: { copyText: text => Clipboard.setString(text) },
    locale: deviceLocale,
    openExternalUrl: url => Linking.openURL(url),
    WebView: NativeWebView,
    PdfView: NativePdfView,
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
