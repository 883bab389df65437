import Pencil from 'lucide-react-native/icons/pencil';
import Truck from 'lucide-react-native/icons/truck';

import type { Tracking } from '../../../data/api/generated/types';
import { useDeviceServices } from '../../runtime/RuntimeContext';
import { Button, Card, IconCircle, ListRow, MenuRow } from '../common';
import { CopyButton } from './CopyButton';

interface TrackingCardProps {
  tracking: Tracking;
  /** Adds a row that corrects the tracking number. */
  onCorrect?(): void;
}

export function TrackingCard({ tracking, onCorrect }: TrackingCardProps) {
  const { openExternalUrl } = useDeviceServices();
  const { carrierName, trackingNumber, url } = tracking;
  return (
    <Card variant="rows">
      <ListRow
        title={carrierName}
        subtitle={trackingNumber}
        leading={<IconCircle icon={Truck} />}
        trailing={
          url ? (
            <Button
              label="Track"
              variant="link"
              size="small"
              onPress={() => openExternalUrl(url)}
            />
          ) : (
            <CopyButton subject="tracking number" text={trackingNumber} />
          )
        }
      />
      {onCorrect && (
        <MenuRow
          icon={Pencil}
          title="Correct tracking"
          onPress={onCorrect}
          requiresConnection
        />
      )}
    </Card>
  );
}
