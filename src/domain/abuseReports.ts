import type {
  AbuseReason,
  AbuseReportStatus,
  AbuseTargetType,
} from '../data/api/generated/types';
import type { StatusBadge } from './orderStatus';

export const LABEL_BY_ABUSE_REASON: Record<AbuseReason, string> = {
  scam: 'Scam or fraud',
  impersonation: 'Impersonation',
  intellectual_property: 'Stolen or counterfeit work',
  harassment: 'Harassment or hate',
  illegal_content: 'Illegal content',
  spam: 'Spam',
  other: 'Something else',
};

export const LABEL_BY_ABUSE_TARGET_TYPE: Record<AbuseTargetType, string> = {
  shop: 'Shop',
  product: 'Product',
  message: 'Message',
};

export const BADGE_BY_ABUSE_REPORT_STATUS: Record<
  AbuseReportStatus,
  StatusBadge
> = {
  open: { label: 'Open', tone: 'warning' },
  actioned: { label: 'Action taken', tone: 'success' },
  dismissed: { label: 'Dismissed', tone: 'neutral' },
};
