import Users from 'lucide-react-native/icons/users';

import type { FollowerCounts } from '../../../data/api/generated/types';
import { joinDetails, pluralizeCount } from '../../../domain/text';
import { Card, IconCircle, ListRow, Section } from '../common';
import { BreakdownSection } from './BreakdownSection';

export function AudienceSections({ counts }: { counts: FollowerCounts }) {
  return (
    <>
      <BreakdownSection
        title="Waiting for a restock"
        emptyText="Fans can ask for an email when a sold-out item is back. Nobody is waiting right now."
        formatValue={alertCount => pluralizeCount(alertCount, 'fan')}
        entries={counts.restockAlerts.map(variant => ({
          id: variant.variantId,
          title: joinDetails(variant.title, variant.variantLabel),
          value: variant.alertCount,
        }))}
      />
      <Section title="Followers">
        <Card variant="rows">
          <ListRow
            leading={<IconCircle icon={Users} />}
            title={pluralizeCount(counts.followerCount, 'follower')}
            subtitle="Followers get one email for each release."
          />
        </Card>
      </Section>
    </>
  );
}
