import type {
  OrderItemEdition,
  OrderItemPreview,
} from '../data/api/generated/types';
import { joinDetails } from './text';

type NamedItem = Pick<OrderItemPreview, 'title' | 'variantLabel' | 'quantity'>;

/** Returns "Sunrise Tee · L × 2". A quantity of 1 is omitted. */
export function formatItem({
  title,
  variantLabel,
  quantity,
}: NamedItem): string {
  const name = joinDetails(title, variantLabel);
  return quantity === 1 ? name : `${name} × ${quantity}`;
}

/** Names the first item and counts the others. */
export function summarizeItems([
  firstItem,
  ...otherItems
]: NamedItem[]): string {
  const firstItemText = firstItem ? formatItem(firstItem) : '';
  return otherItems.length === 0
    ? firstItemText
    : `${firstItemText} and ${otherItems.length} more`;
}

/** Returns "No. 17 of 200", or "Nos. 17, 18 of 200" for several units. */
export function formatEdition({ numbers, size }: OrderItemEdition): string {
  const prefix = numbers.length === 1 ? 'No.' : 'Nos.';
  return `${prefix} ${numbers.join(', ')} of ${size}`;
}
