import { useOpenAbuseReportCount } from '../../hooks/abuseReports';
import { CountBadge } from '../common';

export function OpenReportsBadge() {
  return <CountBadge count={useOpenAbuseReportCount()} />;
}
