import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOAST_DURATION_MS } from '../../../constants/timing';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Typography } from './Typography';

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast>(() => {});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

/** Shows a message below the header, where neither the keyboard nor a sheet covers it. */
export function ToastProvider({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    if (message === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <View
          style={[
            styles.toast,
            { top: insets.top + sizes.header, backgroundColor: colors.text },
          ]}
        >
          <Typography variant="label" color="background" align="center">
            {message}
          </Typography>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    borderRadius: radii.input,
    left: sizes.screenMargin,
    padding: spacing.lg,
    pointerEvents: 'none',
    position: 'absolute',
    right: sizes.screenMargin,
  },
});
