import Share from 'lucide-react-native/icons/share';

import { useDeviceServices } from '../../runtime/RuntimeContext';
import { IconButton } from '../common';

export function ShareLinkButton({ name, url }: { name: string; url: string }) {
  const { shareSheet } = useDeviceServices();
  return (
    <IconButton
      icon={Share}
      label="Share"
      variant="floating"
      onPress={() =>
        shareSheet.shareLink({ url, message: `${name} on Fanfold` })
      }
    />
  );
}
