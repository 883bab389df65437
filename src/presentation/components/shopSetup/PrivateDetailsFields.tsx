import Lock from 'lucide-react-native/icons/lock';
import { useFormContext } from 'react-hook-form';

import type { ShopFormValues } from '../../../domain/forms/shopForm';
import { useDeviceServices } from '../../runtime/RuntimeContext';
import { Divider, IconCircle, ListRow } from '../common';
import { AddressFields, SelectField } from '../forms';

export function PrivateDetailsFields({
  initialTimeZone,
}: {
  initialTimeZone: string;
}) {
  const { control } = useFormContext<ShopFormValues>();
  const { locale } = useDeviceServices();
  // UTC is for a device whose time zone the server does not know.
  const timeZones = new Set([initialTimeZone, locale.getTimeZone(), 'UTC']);

  return (
    <>
      <Divider />
      <ListRow
        title="Private return address"
        subtitle="Fans never see it. We use it to price shipping and to send you packaging and returns."
        leading={<IconCircle icon={Lock} />}
      />
      <AddressFields name="returnAddress" />
      <SelectField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Also private. It decides when a day starts in your sales figures."
        options={[...timeZones].map(value => ({
          value,
          label: value.replace(/_/g, ' '),
        }))}
      />
    </>
  );
}
