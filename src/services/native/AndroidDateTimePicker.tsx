import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../DeviceServices';

/** Android has no combined picker, so the time dialog follows the date dialog. */
export function AndroidDateTimePicker({
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  function openTimeDialog(date: Date) {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onValueChange: (_event, dateTime) => onConfirm(dateTime),
      onDismiss: onCancel,
    });
  }

  const openDateDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialValue,
      minimumDate,
      onValueChange: (_event, date) => openTimeDialog(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => openDateDialog(), []);

  return null;
}
