import { createBlankShopValues } from '../../../domain/forms/shopForm';
import { LeaveSetupButton } from '../../components/shopSetup/LeaveSetupButton';
import { ShopForm } from '../../components/shopSetup/ShopForm';
import { useRegion } from '../../hooks/useRegion';
import { useDeviceServices } from '../../runtime/RuntimeContext';

/** CreatorHome replaces this screen with the tabs once the shop is saved. */
export function NewShopScreen() {
  const region = useRegion();
  const { locale } = useDeviceServices();
  return (
    <ShopForm
      title="Set up your shop"
      headerAction={<LeaveSetupButton />}
      defaultValues={createBlankShopValues(region, locale.getTimeZone())}
    />
  );
}
