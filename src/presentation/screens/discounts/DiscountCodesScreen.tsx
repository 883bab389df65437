import { useNavigation } from '@react-navigation/native';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useState } from 'react';

import type { DiscountCodeDetails } from '../../../data/api/generated/types';
import {
  Button,
  ConfirmSheet,
  PaginatedList,
  Screen,
  StatusView,
} from '../../components/common';
import { DiscountCodeCard } from '../../components/discounts/DiscountCodeCard';
import {
  useDiscountCodes,
  useEndDiscountCode,
} from '../../hooks/discountCodes';

export function DiscountCodesScreen() {
  const navigation = useNavigation();
  const query = useDiscountCodes();
  const endDiscountCode = useEndDiscountCode();
  const [codeToEnd, setCodeToEnd] = useState<DiscountCodeDetails | null>(null);

  return (
    <Screen
      title="Discount codes"
      footer={
        <Button
          label="New code"
          requiresConnection
          onPress={() => navigation.navigate('DiscountCodeEditor')}
        />
      }
    >
      <PaginatedList
        query={query}
        renderItem={discountCode => (
          <DiscountCodeCard
            discountCode={discountCode}
            onEnd={() => setCodeToEnd(discountCode)}
          />
        )}
        emptyView={
          <StatusView
            icon={TicketPercent}
            title="No codes yet"
            message="Give your fans a code to enter at checkout, and see here what it brings in."
          />
        }
      />
      {codeToEnd && (
        <ConfirmSheet
          title={`End ${codeToEnd.code}?`}
          message="Fans can no longer use it, and it can't be restarted. Existing orders keep their discount."
          confirmLabel="End code"
          onConfirm={() => endDiscountCode.mutateAsync(codeToEnd.id)}
          onClose={() => setCodeToEnd(null)}
        />
      )}
    </Screen>
  );
}
