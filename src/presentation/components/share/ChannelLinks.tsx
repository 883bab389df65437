import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';

import type { ShareLink } from '../../../data/api/generated/types';
import { TRAFFIC_SOURCE_LABELS } from '../../../domain/trafficSources';
import { useShareActions } from '../../hooks/useShareActions';
import { Card, IconButton, ListRow, Row, Section, Typography } from '../common';

interface ChannelLinksProps {
  shareLinks: ShareLink[];
  message: string;
}

export function ChannelLinks({ shareLinks, message }: ChannelLinksProps) {
  const { copyLink, shareLink } = useShareActions();
  return (
    <Section title="A link for each channel">
      <Typography variant="footnote" color="textSecondary">
        Post the matching link, and Analytics shows the views, orders and
        revenue that each channel brings.
      </Typography>
      <Card variant="rows">
        {shareLinks.map(({ source, url }) => {
          const label = TRAFFIC_SOURCE_LABELS[source];
          return (
            <ListRow
              key={source}
              title={label}
              trailing={
                <Row gap="sm">
                  <IconButton
                    icon={Copy}
                    label={`Copy ${label} link`}
                    variant="tonal"
                    onPress={() => copyLink(url)}
                  />
                  <IconButton
                    icon={Share}
                    label={`Share ${label} link`}
                    variant="tonal"
                    onPress={() => shareLink({ url, message })}
                  />
                </Row>
              }
            />
          );
        })}
      </Card>
    </Section>
  );
}
