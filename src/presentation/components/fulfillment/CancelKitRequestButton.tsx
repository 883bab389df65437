import { useNavigation } from '@react-navigation/native';

import { useCancelKitRequest } from '../../hooks/inboundShipments';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, ConfirmSheet, useToast } from '../common';

export function CancelKitRequestButton({ shipmentId }: { shipmentId: string }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const cancelKitRequest = useCancelKitRequest(shipmentId);
  const sheet = useDisclosure();

  async function handleConfirm() {
    await cancelKitRequest.mutateAsync();
    showToast('Kit request cancelled');
    navigation.goBack();
  }

  return (
    <>
      <Button
        label="Cancel request"
        variant="destructive"
        onPress={sheet.open}
        requiresConnection
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title="Cancel this request?"
          message="We won't send this kit. You can request a new one at any time."
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep request"
          onConfirm={handleConfirm}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
