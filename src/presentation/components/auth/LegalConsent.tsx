import type { PlatformLinks } from '../../../data/api/generated/types';
import { useOpenPlatformLink } from '../../hooks/platformLinks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Typography } from '../common';

export function LegalConsent() {
  return (
    <Typography variant="caption" color="textSecondary" align="center">
      By continuing you accept the <InlineLink name="termsUrl" label="Terms" />{' '}
      and the <InlineLink name="privacyUrl" label="Privacy policy" />. Need
      help? <InlineLink name="supportUrl" label="Contact support" />.
    </Typography>
  );
}

interface InlineLinkProps {
  name: keyof PlatformLinks;
  label: string;
}

function InlineLink({ name, label }: InlineLinkProps) {
  const openPlatformLink = useOpenPlatformLink();
  const { runAction } = useAsyncAction();
  return (
    <Typography
      variant="captionStrong"
      color="primaryText"
      role="link"
      onPress={() => void runAction(() => openPlatformLink(name))}
    >
      {label}
    </Typography>
  );
}
