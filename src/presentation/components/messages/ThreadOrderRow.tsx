import { useNavigation } from '@react-navigation/native';

import type {
  ThreadOrder,
  ThreadRole,
} from '../../../data/api/generated/types';
import { formatShortDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { getOrderBadge } from '../../../domain/orderStatus';
import { joinDetails } from '../../../domain/text';
import { sizes } from '../../theme';
import {
  Badge,
  Column,
  Row,
  Thumbnail,
  Touchable,
  Typography,
} from '../common';

export const ORDER_ROUTE_BY_ROLE = {
  creator: 'CreatorOrder',
  fan: 'FanOrder',
} as const;

interface ThreadOrderRowProps {
  order: ThreadOrder;
  role: ThreadRole;
}

export function ThreadOrderRow({ order, role }: ThreadOrderRowProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate(ORDER_ROUTE_BY_ROLE[role], { orderId: order.id })
      }
    >
      <Row gap="md">
        <Thumbnail url={order.thumbnailUrl} size={sizes.touchTarget} />
        <Column fill>
          <Typography variant="labelStrong" numberOfLines={1}>
            {joinDetails(`#${order.number}`, order.title)}
          </Typography>
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {joinDetails(
              formatMoney(order.totalMinor, order.currency),
              formatShortDate(order.createdAt),
            )}
          </Typography>
        </Column>
        <Badge {...getOrderBadge(order.status)} />
      </Row>
    </Touchable>
  );
}
