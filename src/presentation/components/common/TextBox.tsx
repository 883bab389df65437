import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import {
  fontFamilies,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { IsInSheetContext } from './Sheet';

/** Returns the style of the filled box that inputs and selects share. */
export function useInputBoxStyle({
  hasError = false,
  isFocused = false,
} = {}): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [
    styles.box,
    {
      backgroundColor: colors.surface,
      borderColor: isFocused ? colors.primaryText : colors.inputBorder,
    },
    hasError && { borderColor: colors.error },
  ];
}

/** A sheet moves above the keyboard only for its own input component. */
export function SheetAwareInput({
  inputRef,
  ...inputProps
}: TextInputProps & Pick<TextBoxProps, 'inputRef'>) {
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return <Input {...inputProps} ref={inputRef} />;
}

export interface TextBoxProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  hasError?: boolean;
  /** Makes a multiline input start at one line, and scroll beyond about five. */
  isCompact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  inputRef?(
    input: Pick<TextInput, 'focus' | 'measureInWindow'> | null | undefined,
  ): void;
  onFocus?(): void;
  onBlur?(): void;
}

/** A filled text input. Only screen readers get its `label`; TextField shows one. */
export function TextBox({
  label,
  hasError,
  isCompact,
  leading,
  trailing,
  inputRef,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError, isFocused });

  return (
    <View style={[boxStyle, trailing ? styles.boxWithTrailing : null]}>
      {leading}
      <SheetAwareInput
        {...inputProps}
        inputRef={inputRef}
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primaryText}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline &&
            (isCompact ? styles.compactInput : styles.multilineInput),
          { color: colors.text },
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
  },
  boxWithTrailing: { paddingRight: spacing.xs },
  compactInput: { alignSelf: 'center', maxHeight: 128 },
  // A lineHeight would misalign a single line on iOS.
  input: {
    alignSelf: 'stretch',
    flex: 1,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
});
