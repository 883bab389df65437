import type { TrafficSource } from '../data/api/generated/types';
import { SOCIAL_LINK_LABELS } from './socialLinks';

export const TRAFFIC_SOURCE_LABELS: Record<TrafficSource, string> = {
  ...SOCIAL_LINK_LABELS,
  direct: 'Direct',
  newsletter: 'Newsletter',
};
