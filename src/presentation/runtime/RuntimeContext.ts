import { createContext, useContext } from 'react';

import type { ApiClient } from '../../data/api/ApiClient';
import type { DeviceServices } from '../../services/DeviceServices';
import type { AppRuntime } from './AppRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called below AppProviders');
  }
  return runtime;
}

export function useApi(): ApiClient {
  return useRuntime().api;
}

export function useDeviceServices(): DeviceServices {
  return useRuntime().services;
}
