import type { SocialLinkType } from '../data/api/generated/types';

export const SOCIAL_LINK_LABELS: Record<SocialLinkType, string> = {
  instagram: 'Instagram',
  tiktok: 'TikTok',
  youtube: 'YouTube',
  x: 'X',
  twitch: 'Twitch',
  discord: 'Discord',
  website: 'Website',
};
