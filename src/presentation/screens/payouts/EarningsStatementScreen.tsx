import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import type { EarningsEntry } from '../../../data/api/generated/types';
import {
  Button,
  PaginatedList,
  Screen,
  StatusView,
} from '../../components/common';
import { EarningsEntryCard } from '../../components/payouts/EarningsEntryCard';
import { EarningsEntrySheet } from '../../components/payouts/EarningsEntrySheet';
import { useShareDownload } from '../../hooks/files';
import { useEarningsEntries } from '../../hooks/payouts';
import type { StackScreenProps } from '../../navigation/routeParams';

const CSV_FILE = { fileName: 'fanfold-earnings.csv', mimeType: 'text/csv' };

export function EarningsStatementScreen({
  navigation,
}: StackScreenProps<'EarningsStatement'>) {
  const entriesQuery = useEarningsEntries();
  const shareDownload = useShareDownload();
  const [selectedEntry, setSelectedEntry] = useState<EarningsEntry | null>(
    null,
  );
  const hasEntries = Boolean(entriesQuery.data?.pages[0]?.items.length);

  function openOrder(orderId: string) {
    setSelectedEntry(null);
    navigation.navigate('CreatorOrder', { orderId });
  }

  const footer = hasEntries && (
    <Button
      label="Share as CSV"
      icon={Share}
      variant="tonal"
      onPress={() => shareDownload('/earnings/export', CSV_FILE)}
      requiresConnection
    />
  );

  return (
    <Screen title="Statement" footer={footer}>
      <PaginatedList
        query={entriesQuery}
        renderItem={entry => (
          <EarningsEntryCard
            entry={entry}
            onPress={() => setSelectedEntry(entry)}
          />
        )}
        emptyView={
          <StatusView
            icon={ReceiptText}
            title="No earnings yet"
            message="Every sale, refund and payout will be listed here."
            action={{
              label: 'Share your shop',
              onPress: () => navigation.navigate('Share'),
            }}
          />
        }
      />
      {selectedEntry && (
        <EarningsEntrySheet
          entry={selectedEntry}
          onOpenOrder={openOrder}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </Screen>
  );
}
