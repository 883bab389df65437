import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import X from 'lucide-react-native/icons/x';
import { type FieldValues, useController } from 'react-hook-form';

import { formatDateTime } from '../../../domain/dates';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDeviceServices } from '../../runtime/RuntimeContext';
import { Column, IconButton, PickerButton, Row } from '../common';
import { type ControlledFieldProps, Field } from './Field';

/** An optional time in the future. The field's value is an ISO timestamp or null. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  placeholder,
}: ControlledFieldProps<Values, Output, string | null> & {
  placeholder: string;
}) {
  const { DateTimePicker } = useDeviceServices();
  const picker = useDisclosure();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field
      focusRef={ref}
      label={label}
      hint={hint}
      errorMessage={error?.message}
    >
      <Row gap="xs">
        <Column fill>
          <PickerButton
            label={label}
            valueText={value ? formatDateTime(value) : undefined}
            placeholder={placeholder}
            hasError={error !== undefined}
            onPress={picker.open}
          />
        </Column>
        {value ? (
          <IconButton
            icon={X}
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
      {picker.isOpen && (
        <DateTimePicker
          initialValue={
            value ? new Date(value) : addHours(startOfHour(new Date()), 1)
          }
          minimumDate={new Date()}
          onCancel={picker.close}
          onConfirm={date => {
            picker.close();
            onChange(date.toISOString());
          }}
        />
      )}
    </Field>
  );
}
