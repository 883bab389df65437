import { StyleSheet } from 'react-native';

import { formatCountdown } from '../../../domain/countdown';
import { usePublicShop } from '../../hooks/storefront';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { Card, Column, Row, Typography } from '../common';
import { FollowButton } from '../storefront/FollowButton';

interface ReleaseCountdownProps {
  slug: string;
  /** On the device's clock. */
  releaseTimeMs: number;
}

/** Renders nothing from the release time on. */
export function ReleaseCountdown({
  slug,
  releaseTimeMs,
}: ReleaseCountdownProps) {
  const remainingSeconds = useRemainingSeconds(releaseTimeMs);
  const shop = usePublicShop(slug).data;
  if (remainingSeconds === 0) {
    return null;
  }
  return (
    <Card variant="filled">
      <Row wrap justify="space-between" gap="sm">
        <Column accessible role="timer">
          <Typography variant="labelStrong">On sale in</Typography>
          <Typography variant="title" color="primaryText" style={styles.digits}>
            {formatCountdown(remainingSeconds)}
          </Typography>
        </Column>
        {shop && !shop.isOwnShop && <FollowButton shop={shop} />}
      </Row>
      <Typography variant="caption" color="textSecondary">
        Followers of the shop get an email when it goes on sale.
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
