import type { NativeConfig } from 'react-native-config';

import type { AppConfig } from '../AppConfig';

// Only debug builds can lack API_URL: Gradle and Xcode refuse a release build without it.
const DEFAULT_API_URL = 'http://127.0.0.1:8000';

export function createAppConfig(variables: NativeConfig): AppConfig {
  const apiUrl = variables.API_URL?.trim() || DEFAULT_API_URL;
  return { apiUrl: apiUrl.replace(/\/$/, '') };
}
