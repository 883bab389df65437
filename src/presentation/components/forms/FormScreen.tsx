import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import {
  ConfirmSheet,
  Screen,
  type ScreenProps,
  ScrollContent,
} from '../common';
import { FocusGroup } from './FocusGroup';
import { FormError } from './FormError';

interface FormControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** A screen of fields that shows submit errors above its footer and asks before discarding edits. */
export function FormScreen<Values extends FieldValues, Output>({
  control,
  footer,
  children,
  ...screenProps
}: FormControlProps<Values, Output> & ScreenProps) {
  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <FormError control={control} />
          {footer}
        </>
      }
    >
      <ScrollContent>
        <FocusGroup>{children}</FocusGroup>
      </ScrollContent>
      <DiscardGuard control={control} />
    </Screen>
  );
}

function DiscardGuard<Values extends FieldValues, Output>({
  control,
}: FormControlProps<Values, Output>) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  // A submit handler navigates away while `isSubmitting` is still true.
  usePreventRemove(isDirty && !isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        message="What you entered here hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
