import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type {
  MessageOrder,
  MessageProduct,
} from '../../../data/api/generated/types';
import type { Thread } from '../../../domain/threads';
import { sizes, spacing } from '../../theme';
import { Card, Icon, IconCircle, Row, Thumbnail, Typography } from '../common';
import { ORDER_ROUTE_BY_ROLE } from './ThreadOrderRow';

export function ProductSubjectCard({
  thread: { counterpart },
  product,
}: {
  thread: Thread;
  product: MessageProduct;
}) {
  const navigation = useNavigation();
  const productId = product.id;

  function openProduct() {
    if (counterpart.type === 'shop') {
      navigation.navigate('Product', { slug: counterpart.slug, productId });
    } else {
      navigation.navigate('ProductEditor', { productId });
    }
  }

  return (
    <SubjectCard
      title={product.title}
      leading={
        <Thumbnail url={product.thumbnailUrl} size={sizes.touchTarget} />
      }
      onPress={openProduct}
    />
  );
}

export function OrderSubjectCard({
  thread: { role },
  order,
}: {
  thread: Thread;
  order: MessageOrder;
}) {
  const navigation = useNavigation();
  return (
    <SubjectCard
      title={`Order #${order.number}`}
      leading={<IconCircle icon={Package} />}
      onPress={() =>
        navigation.navigate(ORDER_ROUTE_BY_ROLE[role], { orderId: order.id })
      }
    />
  );
}

interface SubjectCardProps {
  title: string;
  leading: ReactNode;
  onPress(): void;
}

function SubjectCard({ title, leading, onPress }: SubjectCardProps) {
  return (
    <Card
      accessibilityLabel={`About ${title}`}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="sm">
        {leading}
        <Typography variant="labelStrong" numberOfLines={2}>
          {title}
        </Typography>
        <Icon icon={ChevronRight} size={sizes.smallIcon} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '82%', padding: spacing.sm },
});
