import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import type { AbuseReportStatus } from '../../../data/api/generated/types';
import { BADGE_BY_ABUSE_REPORT_STATUS } from '../../../domain/abuseReports';
import {
  FilterChips,
  PaginatedList,
  Screen,
  StatusView,
} from '../../components/common';
import { AbuseReportRow } from '../../components/moderation/AbuseReportRow';
import {
  useAbuseReports,
  useOpenAbuseReportCount,
} from '../../hooks/abuseReports';

const STATUSES: AbuseReportStatus[] = ['open', 'actioned', 'dismissed'];

const EMPTY_MESSAGE_BY_STATUS: Record<AbuseReportStatus, string> = {
  open: 'New reports about shops, products and messages appear here.',
  actioned: 'Reports that led to a takedown or a suspension appear here.',
  dismissed: 'Reports that needed no action appear here.',
};

export function StaffAbuseReportsScreen() {
  const [status, setStatus] = useState<AbuseReportStatus>('open');
  const reportsQuery = useAbuseReports(status);
  const openCount = useOpenAbuseReportCount();

  return (
    <Screen title="Reports">
      <FilterChips
        options={STATUSES.map(value => ({
          value,
          label: BADGE_BY_ABUSE_REPORT_STATUS[value].label,
          count: value === 'open' ? openCount : undefined,
        }))}
        value={status}
        onChange={setStatus}
      />
      <PaginatedList
        key={status}
        query={reportsQuery}
        renderItem={report => <AbuseReportRow report={report} />}
        emptyView={
          <StatusView
            icon={ShieldCheck}
            title="No reports here"
            message={EMPTY_MESSAGE_BY_STATUS[status]}
          />
        }
      />
    </Screen>
  );
}
