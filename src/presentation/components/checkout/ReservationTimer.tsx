import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useEffectEvent } from 'react';

import { formatCountdown } from '../../../domain/countdown';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { sizes } from '../../theme';
import { Icon, Row, Typography } from '../common';

const WARNING_THRESHOLD_SECONDS = 300;

interface ReservationTimerProps {
  deadlineMs: number;
  onExpire(): unknown;
}

export function ReservationTimer({
  deadlineMs,
  onExpire,
}: ReservationTimerProps) {
  const remainingSeconds = useRemainingSeconds(deadlineMs);
  const hasExpired = remainingSeconds === 0;
  const handleExpire = useEffectEvent(onExpire);
  const color =
    remainingSeconds < WARNING_THRESHOLD_SECONDS ? 'warning' : 'textSecondary';

  useEffect(() => {
    if (hasExpired) {
      handleExpire();
    }
  }, [hasExpired]);

  return (
    <Row fill gap="xs">
      <Icon icon={Timer} color={color} size={sizes.smallIcon} />
      <Typography variant="label" color={color} role="timer">
        Held for {formatCountdown(remainingSeconds)}
      </Typography>
    </Row>
  );
}
