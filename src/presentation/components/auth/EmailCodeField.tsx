import { StyleSheet, View } from 'react-native';

import { describeError } from '../../../data/api/ApiError';
import { EMAIL_CODE_LENGTH } from '../../../domain/forms/fieldSchemas';
import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import { Row, SheetAwareInput, Typography, useInputBoxStyle } from '../common';
import { Field } from '../forms';

interface EmailCodeFieldProps {
  value: string;
  error: Error | null;
  onChange(code: string): void;
}

/** One box per digit of an email code. A single input covers them, so paste and autofill work. */
export function EmailCodeField({
  value,
  error,
  onChange,
}: EmailCodeFieldProps) {
  return (
    <Field errorMessage={error ? describeError(error) : undefined}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={value[index]}
              hasError={error !== null}
              isFocused={index === value.length}
            />
          ))}
        </Row>
        <SheetAwareInput
          aria-label="6-digit code"
          value={value}
          onChangeText={text =>
            onChange(
              text
                .normalize('NFKC')
                .replace(/\D/g, '')
                .slice(0, EMAIL_CODE_LENGTH),
            )
          }
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          keyboardType="number-pad"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

function DigitBox({
  digit,
  ...state
}: {
  digit: string | undefined;
  hasError: boolean;
  isFocused: boolean;
}) {
  return (
    <View style={[useInputBoxStyle(state), styles.digitBox]}>
      <Typography
        variant="headline"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {digit}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  digitBox: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 58,
    paddingHorizontal: 0,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
