import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';

import { useRuntime } from '../runtime/RuntimeContext';
import { useTheme } from '../theme';
import { createLinkingOptions } from './linking';

export function NavigationProvider({ children }: PropsWithChildren) {
  const { config } = useRuntime();
  const { colors, isDark } = useTheme();
  const linking = useMemo(() => createLinkingOptions(config.apiUrl), [config]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer linking={linking} theme={theme}>
      {children}
    </NavigationContainer>
  );
}
