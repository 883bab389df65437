import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Typography, useScrollIntoView } from '../common';

/** The props of a component that is bound to a form field whose type is `Value`. */
export interface ControlledFieldProps<
  Values extends FieldValues,
  Output,
  Value,
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

interface FieldProps {
  /** Takes `field.ref`, through which the form scrolls to its first invalid field. */
  focusRef?: Ref<{ focus(): void }>;
  label?: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** Frames a control with its label, and with its error or hint. */
export function Field({
  focusRef,
  label,
  hint,
  errorMessage,
  children,
}: FieldProps) {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(
    focusRef,
    () => ({ focus: () => scrollIntoView(viewRef.current) }),
    [scrollIntoView],
  );

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label ? <Typography variant="labelStrong">{label}</Typography> : null}
      {children}
      {errorMessage ? (
        <Typography
          variant="footnote"
          color="error"
          role="alert"
          aria-live="polite"
        >
          {errorMessage}
        </Typography>
      ) : null}
      {hint && !errorMessage ? (
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
