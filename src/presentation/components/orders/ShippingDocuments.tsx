import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Globe from 'lucide-react-native/icons/globe';
import Printer from 'lucide-react-native/icons/printer';
import Tag from 'lucide-react-native/icons/tag';

import type {
  CreatorOrder,
  StaffOrder,
} from '../../../data/api/generated/types';
import {
  getShippingDocument,
  POSTAGE_NOTICE,
  type Shipper,
  SHIPPING_DOCUMENT_TITLES,
  type ShippingDocumentSelection,
} from '../../../domain/orderDocuments';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  Card,
  IconButton,
  MenuRow,
  Section,
  Sheet,
  Typography,
} from '../common';

interface OrderDocumentsSectionProps {
  shipper: Shipper;
  order: CreatorOrder | StaffOrder;
}

export function OrderDocumentsSection({
  shipper,
  order,
}: OrderDocumentsSectionProps) {
  const navigation = useNavigation();
  return (
    <Section title="Documents">
      <DocumentMenu
        hasCustomsDeclaration={order.crossesCustomsBorder}
        onSelect={selection =>
          navigation.navigate(
            'DocumentViewer',
            getShippingDocument(shipper, selection, order),
          )
        }
      />
    </Section>
  );
}

export function PrintOpenOrdersButton({ shipper }: { shipper: Shipper }) {
  const navigation = useNavigation();
  const sheet = useDisclosure();

  function handleSelect(selection: ShippingDocumentSelection) {
    sheet.close();
    navigation.navigate(
      'DocumentViewer',
      getShippingDocument(shipper, selection),
    );
  }

  return (
    <>
      <IconButton
        icon={Printer}
        label="Print open orders"
        variant="tonal"
        onPress={sheet.open}
        requiresConnection
      />
      {sheet.isOpen && (
        <Sheet title="Print open orders" onClose={sheet.close}>
          <Typography color="textSecondary">
            One file for all the orders that you have to ship, oldest first.
          </Typography>
          <DocumentMenu hasCustomsDeclaration onSelect={handleSelect} />
        </Sheet>
      )}
    </>
  );
}

interface DocumentMenuProps {
  hasCustomsDeclaration: boolean;
  onSelect(selection: ShippingDocumentSelection): void;
}

function DocumentMenu({ hasCustomsDeclaration, onSelect }: DocumentMenuProps) {
  function renderRow(selection: ShippingDocumentSelection, icon: LucideIcon) {
    return (
      <MenuRow
        icon={icon}
        title={SHIPPING_DOCUMENT_TITLES[selection]}
        onPress={() => onSelect(selection)}
        requiresConnection
      />
    );
  }

  return (
    <>
      <Card variant="rows">
        {renderRow('all', Printer)}
        {renderRow('label', Tag)}
        {renderRow('packing_slip', ClipboardList)}
        {hasCustomsDeclaration && renderRow('customs_declaration', Globe)}
      </Card>
      <Typography variant="caption" color="textSecondary">
        {POSTAGE_NOTICE}
      </Typography>
    </>
  );
}
