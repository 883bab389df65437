import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from './Button';
import { useInputBoxStyle } from './TextBox';
import { Typography } from './Typography';

interface QuantityStepperProps {
  value: number;
  minimum?: number;
  /** Names the item for screen readers, where a screen has several steppers. */
  itemName?: string;
  /** Has no upper limit, so that the caller can cap the value and say why. */
  onChange(value: number): void;
}

export function QuantityStepper({
  value,
  minimum = 1,
  itemName,
  onChange,
}: QuantityStepperProps) {
  const subject = itemName ? `quantity of ${itemName}` : 'quantity';
  return (
    <View style={[useInputBoxStyle(), styles.stepper]}>
      <IconButton
        icon={Minus}
        label={`Decrease ${subject}`}
        disabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Typography
        variant="bodyStrong"
        aria-live="polite"
        aria-label={`Quantity ${value}`}
      >
        {value}
      </Typography>
      <IconButton
        icon={Plus}
        label={`Increase ${subject}`}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    gap: spacing.xs,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
