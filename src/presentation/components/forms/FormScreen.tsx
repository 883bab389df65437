import type { Control, FieldValues } from 'react-hook-form';

import { Screen, type ScreenProps, ScrollContent } from '../common';
import { FocusGroup } from './FocusGroup';
import { FormError } from './FormError';
import { NavigationGuard } from './NavigationGuard';

/** A screen of fields that shows submit errors above its footer and asks before discarding edits. */
export function FormScreen<Values extends FieldValues, Output>({
  control,
  footer,
  children,
  ...screenProps
}: ScreenProps & { control: Control<Values, unknown, Output> }) {
  return (
    <>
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
      </Screen>
      <NavigationGuard control={control} />
    </>
  );
}
