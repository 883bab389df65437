import type { TrafficSource } from '../data/api/generated/types';

export const TRAFFIC_SOURCE_LABELS: Record<TrafficSource, string> = {
  direct: 'Direct',
  instagram: 'Instagram',
  tiktok: 'TikTok',
  youtube: 'YouTube',
  x: 'X',
  twitch: 'Twitch',
  discord: 'Discord',
  newsletter: 'Newsletter',
};
