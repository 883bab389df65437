import { formatCountdown } from '../../../domain/countdown';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { Badge } from '../common';

export function ReleaseBadge({ releaseTimeMs }: { releaseTimeMs: number }) {
  const remainingSeconds = useRemainingSeconds(releaseTimeMs);
  return remainingSeconds > 0 ? (
    <Badge label={`In ${formatCountdown(remainingSeconds)}`} tone="primary" />
  ) : (
    <Badge label="Out now" tone="success" />
  );
}
