import CircleX from 'lucide-react-native/icons/circle-x';

import { useCancelOrder } from '../../hooks/orders';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ConfirmSheet, MenuRow } from '../common';

export function CancelOrderRow({ orderId }: { orderId: string }) {
  const cancelOrder = useCancelOrder(orderId);
  const sheet = useDisclosure();
  return (
    <>
      <MenuRow
        icon={CircleX}
        title="Cancel and refund"
        isDestructive
        onPress={sheet.open}
        requiresConnection
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title="Cancel this order?"
          message="The buyer gets a full refund and the items go back in stock. This can't be undone."
          confirmLabel="Yes, cancel and refund"
          cancelLabel="Keep the order"
          onConfirm={cancelOrder.mutateAsync}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
