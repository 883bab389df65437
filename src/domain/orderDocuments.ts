/** Describes each PDF of an order as the document viewer takes it. */
import type {
  InvoiceSummary,
  InvoiceType,
  ShippingDocumentType,
} from '../data/api/generated/types';

export interface PdfDocument {
  title: string;
  path: string;
  fileName: string;
  notice?: string;
}

/** The role that ships an order: the creator for Basic, staff for Premium. */
export type Shipper = 'creator' | 'staff';

export type ShippingDocumentSelection = ShippingDocumentType | 'all';

export const POSTAGE_NOTICE =
  'Labels carry no postage. Buy it from your carrier.';

export const SHIPPING_DOCUMENT_TITLES: Record<
  ShippingDocumentSelection,
  string
> = {
  all: 'All documents',
  label: 'Address label',
  packing_slip: 'Packing slip',
  customs_declaration: 'Customs declaration',
};

const ORDERS_PATH_BY_SHIPPER: Record<Shipper, string> = {
  creator: '/me/shop/orders',
  staff: '/staff/orders',
};

const TITLE_BY_INVOICE_TYPE: Record<InvoiceType, string> = {
  invoice: 'Invoice',
  credit_note: 'Credit note',
};

/** Without `order`, the PDF covers all of the shipper's open orders. */
export function getShippingDocument(
  shipper: Shipper,
  selection: ShippingDocumentSelection,
  order?: { id: string; number: number },
): PdfDocument {
  const ordersPath = ORDERS_PATH_BY_SHIPPER[shipper];
  const path = order
    ? `${ordersPath}/${order.id}/documents`
    : `${ordersPath}/documents`;
  const fileNamePrefix = order ? `order-${order.number}` : 'open-orders';
  return {
    title: SHIPPING_DOCUMENT_TITLES[selection],
    path: selection === 'all' ? path : `${path}?type=${selection}`,
    fileName: `${fileNamePrefix}-${selection.replace('_', '-')}.pdf`,
    notice: ['all', 'label'].includes(selection) ? POSTAGE_NOTICE : undefined,
  };
}

export function getInvoiceDocument({
  id,
  type,
  number,
}: InvoiceSummary): PdfDocument {
  return {
    title: TITLE_BY_INVOICE_TYPE[type],
    path: `/invoices/${id}/pdf`,
    fileName: `${number}.pdf`,
  };
}

export function getReturnLabelDocument(orderReturnId: string): PdfDocument {
  return {
    title: 'Return label',
    path: `/returns/${orderReturnId}/label`,
    fileName: 'return-label.pdf',
    notice: POSTAGE_NOTICE,
  };
}

export function getForwardingLabelDocument(orderReturnId: string): PdfDocument {
  return {
    title: 'Forwarding label',
    path: `/staff/returns/${orderReturnId}/forwarding-label`,
    fileName: 'forwarding-label.pdf',
    notice: POSTAGE_NOTICE,
  };
}
