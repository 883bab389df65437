import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CrashBoundary } from '../components/common/CrashBoundary';
import { ToastProvider } from '../components/common/Toast';
import { NavigationProvider } from '../navigation/NavigationProvider';
import { SystemThemeProvider } from '../theme/ThemeProvider';
import type { AppRuntime } from './AppRuntime';
import { RuntimeContext } from './RuntimeContext';

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps) {
  // A layout effect runs before the screens' effects start their first queries.
  useLayoutEffect(() => runtime.startSubscriptions(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <SystemThemeProvider>
                <ToastProvider>
                  <CrashBoundary>
                    <NavigationProvider>
                      <BottomSheetModalProvider>
                        {children}
                      </BottomSheetModalProvider>
                    </NavigationProvider>
                  </CrashBoundary>
                </ToastProvider>
              </SystemThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
