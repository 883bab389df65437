import type {
  FanOrderItem,
  OrderItemPreview,
} from '../../../data/api/generated/types';
import { Badge, type BadgeProps, Card, Section } from '../common';
import { OrderItemRow } from './OrderItemRow';

interface OrderItemsCardProps {
  title: string;
  badge: BadgeProps;
  items: (OrderItemPreview &
    Partial<Pick<FanOrderItem, 'personalizationText' | 'edition'>>)[];
}

export function OrderItemsCard({ title, badge, items }: OrderItemsCardProps) {
  return (
    <Section title={title} action={<Badge {...badge} />}>
      <Card variant="rows">
        {items.map(item => (
          <OrderItemRow key={item.id} {...item} />
        ))}
      </Card>
    </Section>
  );
}
