import { useSyncExternalStore } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  type KeyboardAvoidingViewProps,
  Platform,
} from 'react-native';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Pads for the keyboard. Android is edge to edge, so neither platform resizes the window. */
export function KeyboardAvoidingContainer(
  props: Omit<KeyboardAvoidingViewProps, 'behavior' | 'enabled'>,
) {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      // Android's hide event subtracts the system bars from screenY, which would leave a gap.
      enabled={Platform.OS !== 'android' || isKeyboardVisible}
    />
  );
}
