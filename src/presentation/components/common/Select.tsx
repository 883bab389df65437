import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { type Option, OptionSheet } from './OptionSheet';
import { useInputBoxStyle } from './TextBox';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  hasError?: boolean;
  onPress(): void;
}

/** Looks like an input, shows the current value, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder = 'Choose',
  hasError,
  onPress,
}: PickerButtonProps) {
  const text = valueText ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={useInputBoxStyle({ hasError })}
    >
      <Column fill style={styles.value}>
        <Typography
          color={valueText === undefined ? 'textSecondary' : 'text'}
          numberOfLines={1}
        >
          {text}
        </Typography>
      </Column>
      <Icon icon={ChevronDown} size={sizes.smallIcon} />
    </Touchable>
  );
}

interface SelectProps<Value extends string> extends Omit<
  PickerButtonProps,
  'valueText' | 'onPress'
> {
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect(value: Value): void;
}

export function Select<Value extends string>({
  options,
  value,
  onSelect,
  ...buttonProps
}: SelectProps<Value>) {
  const sheet = useDisclosure();
  return (
    <>
      <PickerButton
        {...buttonProps}
        valueText={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={buttonProps.label}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Equals a TextBox's padding, so that both grow alike with the font scale.
  value: { paddingVertical: spacing.md },
});
