import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { InvoiceSummary } from '../../../data/api/generated/types';
import type { FanOrderDetails } from '../../../data/api/orders';
import { formatShortDate } from '../../../domain/dates';
import { getInvoiceDocument } from '../../../domain/orderDocuments';
import { joinDetails } from '../../../domain/text';
import { useConfirmOrderDelivery } from '../../hooks/orders';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Card, ConfirmSheet, MenuRow } from '../common';

export function FanOrderMenu({
  order,
  invoices,
  returnOverview,
}: FanOrderDetails) {
  const navigation = useNavigation();
  const { canWithdraw, isCancellation, returnDeadline } = returnOverview;
  return (
    <Card variant="rows">
      <MenuRow
        icon={MessageCircle}
        title={`Message ${order.shopName}`}
        onPress={() =>
          navigation.navigate('Thread', {
            orderId: order.id,
            orderNumber: order.number,
          })
        }
      />
      <MenuRow
        icon={Store}
        title="View shop"
        onPress={() => navigation.navigate('Shop', { slug: order.shopSlug })}
      />
      {invoices.map(invoice => (
        <InvoiceRow key={invoice.id} invoice={invoice} />
      ))}
      {order.canConfirmDelivery && <ConfirmDeliveryRow orderId={order.id} />}
      {canWithdraw && (
        <MenuRow
          icon={Undo2}
          title={isCancellation ? 'Cancel order' : 'Return items'}
          subtitle={joinDetails(
            'Withdraw from contract here',
            returnDeadline && `until ${formatShortDate(returnDeadline)}`,
          )}
          onPress={() =>
            navigation.navigate('OrderReturnRequest', { orderId: order.id })
          }
          requiresConnection
        />
      )}
    </Card>
  );
}

function InvoiceRow({ invoice }: { invoice: InvoiceSummary }) {
  const navigation = useNavigation();
  const isCreditNote = invoice.type === 'credit_note';
  return (
    <MenuRow
      icon={FileText}
      title={isCreditNote ? 'View credit note' : 'View invoice'}
      subtitle={
        isCreditNote
          ? joinDetails(invoice.number, formatShortDate(invoice.issuedAt))
          : null
      }
      onPress={() =>
        navigation.navigate('DocumentViewer', getInvoiceDocument(invoice))
      }
      requiresConnection
    />
  );
}

function ConfirmDeliveryRow({ orderId }: { orderId: string }) {
  const confirmDelivery = useConfirmOrderDelivery(orderId);
  const sheet = useDisclosure();
  return (
    <>
      <MenuRow
        icon={PackageCheck}
        title="Mark as received"
        onPress={sheet.open}
        requiresConnection
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title="Has your parcel arrived?"
          message="We mark the order as delivered, and your time to return it starts today."
          confirmLabel="Yes, it arrived"
          cancelLabel="Not yet"
          variant="primary"
          onConfirm={confirmDelivery.mutateAsync}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
