import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';

import { useOpenPlatformLink } from '../../hooks/platformLinks';
import { sizes } from '../../theme';
import { Card, Icon, MenuRow, Section } from '../common';

const LINKS = [
  { name: 'supportUrl', title: 'Contact support', icon: LifeBuoy },
  { name: 'termsUrl', title: 'Terms of service', icon: FileText },
  { name: 'privacyUrl', title: 'Privacy policy', icon: Lock },
] as const;

export function HelpMenu() {
  const openPlatformLink = useOpenPlatformLink();
  return (
    <Section title="Help and legal">
      <Card variant="rows">
        {LINKS.map(({ name, title, icon }) => (
          <MenuRow
            key={name}
            icon={icon}
            title={title}
            trailing={<Icon icon={ExternalLink} size={sizes.smallIcon} />}
            requiresConnection
            onPress={() => openPlatformLink(name)}
          />
        ))}
      </Card>
    </Section>
  );
}
