import { useState } from 'react';

import {
  Button,
  Row,
  Screen,
  ScrollingQueryView,
} from '../../components/common';
import { StaffReturnDetails } from '../../components/orderReturns/StaffReturnDetails';
import {
  ForwardReturnSheet,
  RefundReturnSheet,
  RejectReturnSheet,
} from '../../components/orderReturns/StaffReturnSheets';
import { useStaffOrderReturn } from '../../hooks/orderReturns';
import type { StackScreenProps } from '../../navigation/routeParams';

const ACTIONS = [
  {
    label: 'Reject',
    variant: 'destructive',
    requiredFlag: 'canReject',
    Sheet: RejectReturnSheet,
  },
  {
    label: 'Refund',
    variant: 'primary',
    requiredFlag: 'canRefund',
    Sheet: RefundReturnSheet,
  },
  {
    label: 'Mark forwarded',
    variant: 'primary',
    requiredFlag: 'isAwaitingForwarding',
    Sheet: ForwardReturnSheet,
  },
] as const;

type Action = (typeof ACTIONS)[number];

export function StaffOrderReturnScreen({
  route,
}: StackScreenProps<'StaffOrderReturn'>) {
  const returnQuery = useStaffOrderReturn(route.params.orderReturnId);
  const [activeAction, setActiveAction] = useState<Action | null>(null);
  const orderReturn = returnQuery.data;
  const availableActions = ACTIONS.filter(
    action => orderReturn?.[action.requiredFlag],
  );

  const footer = availableActions.length > 0 && (
    <Row gap="sm">
      {availableActions.map(action => (
        <Button
          key={action.label}
          label={action.label}
          variant={action.variant}
          fill
          onPress={() => setActiveAction(action)}
          requiresConnection
        />
      ))}
    </Row>
  );

  return (
    <Screen
      title={orderReturn ? `Return of #${orderReturn.orderNumber}` : 'Return'}
      footer={footer}
    >
      <ScrollingQueryView query={returnQuery}>
        {data => <StaffReturnDetails orderReturn={data} />}
      </ScrollingQueryView>
      {orderReturn && activeAction && (
        <activeAction.Sheet
          orderReturn={orderReturn}
          onClose={() => setActiveAction(null)}
        />
      )}
    </Screen>
  );
}
