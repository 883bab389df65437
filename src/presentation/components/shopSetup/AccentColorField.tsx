import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { selectTextColor } from '../../../domain/color';
import {
  ACCENT_COLORS,
  type ShopFormValues,
} from '../../../domain/forms/shopForm';
import { radii, sizes } from '../../theme';
import { Row, Touchable } from '../common';
import { Field } from '../forms';

const LABEL = 'Accent color';

export function AccentColorField() {
  const { control } = useFormContext<ShopFormValues>();
  const {
    field: { value: selectedColor, onChange },
  } = useController({ control, name: 'accentColor' });
  // The server accepts any color, so a saved one may be outside the palette.
  const [initialColor] = useState(selectedColor);
  const options = ACCENT_COLORS.some(({ value }) => value === initialColor)
    ? ACCENT_COLORS
    : [{ value: initialColor, label: 'Current color' }, ...ACCENT_COLORS];

  return (
    <Field label={LABEL}>
      <Row role="radiogroup" aria-label={LABEL} wrap gap="sm">
        {options.map(({ value, label }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === selectedColor}
            onPress={() => onChange(value)}
            style={[styles.swatch, { backgroundColor: value }]}
          >
            {value === selectedColor && (
              <Check color={selectTextColor(value)} size={sizes.icon} />
            )}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});
