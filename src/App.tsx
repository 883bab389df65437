import { useEffect, useState } from 'react';

import { PendingPurchaseObservers } from './presentation/components/checkout/PendingPurchaseObservers';
import { RootNavigator } from './presentation/navigation/RootNavigator';
import { AppProviders } from './presentation/runtime/AppProviders';
import { AppRuntime } from './presentation/runtime/AppRuntime';
import type { AppConfig } from './services/AppConfig';
import type { DeviceServices } from './services/DeviceServices';

interface AppProps {
  services: DeviceServices;
  config: AppConfig;
}

export function App({ services, config }: AppProps) {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    void AppRuntime.load(services, config).then(setRuntime);
  }, [services, config]);

  return (
    runtime && (
      <AppProviders runtime={runtime}>
        <RootNavigator />
        <PendingPurchaseObservers />
      </AppProviders>
    )
  );
}
