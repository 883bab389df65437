import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { DiscardChangesSheet } from './DiscardChangesSheet';

/** Asks before leaving a screen with edits, and keeps the user on it during a submit. */
export function NavigationGuard<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  // A submit handler navigates away while `isSubmitting` is still true.
  usePreventRemove(isDirty && !isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  if (isSubmitting) {
    return <BackNavigationBlocker />;
  }
  return (
    blockedAction && (
      <DiscardChangesSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}

/** If the user left first, a failed submit would lose the values and a successful one would close another screen. */
function BackNavigationBlocker() {
  const navigation = useNavigation();
  useAndroidBackButton(() => {});

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  // Covers the header's back button.
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
