import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Sheet } from '../../presentation/components/common';
import { useTheme } from '../../presentation/theme';
import type { DateTimePickerProps } from '../DeviceServices';

/** The iOS picker is a plain view, so a sheet presents it. */
export function IosDateTimePicker({
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet title="Date and time" onClose={onCancel}>
      <DateTimePicker
        mode="datetime"
        display="inline"
        value={value}
        minimumDate={minimumDate}
        accentColor={colors.primaryText}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
