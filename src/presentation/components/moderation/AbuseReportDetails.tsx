import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';

import type { StaffAbuseReport } from '../../../data/api/generated/types';
import {
  BADGE_BY_ABUSE_REPORT_STATUS,
  LABEL_BY_ABUSE_REASON,
} from '../../../domain/abuseReports';
import { formatDateTime } from '../../../domain/dates';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeviceServices } from '../../runtime/RuntimeContext';
import {
  Badge,
  Card,
  Column,
  MenuRow,
  Row,
  Section,
  Thumbnail,
  Touchable,
  Typography,
} from '../common';

export function AbuseReportDetails({ report }: { report: StaffAbuseReport }) {
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <Row gap="sm" align="flex-start">
          <Column fill>
            <Typography variant="heading">
              {LABEL_BY_ABUSE_REASON[report.reason]}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              Reported {formatDateTime(report.createdAt)}
            </Typography>
          </Column>
          <Badge {...BADGE_BY_ABUSE_REPORT_STATUS[report.status]} />
        </Row>
        {report.details !== '' && (
          <Typography selectable>{report.details}</Typography>
        )}
      </Card>
      <Section title={`The ${report.targetType} when it was reported`}>
        <Card variant="filled">
          {report.imageUrls.length > 0 && (
            <ReportedImages urls={report.imageUrls} />
          )}
          <Column>
            <Typography variant="bodyStrong">{report.title}</Typography>
            {report.text !== '' && (
              <Typography selectable>{report.text}</Typography>
            )}
          </Column>
        </Card>
      </Section>
      <Section title={report.authorRole === 'fan' ? 'Sent to' : 'Shop'}>
        <Card variant="rows">
          <MenuRow
            icon={Store}
            title={report.shopName}
            // A suspended shop has no page.
            disabled={report.suspensionReason !== null}
            onPress={() =>
              navigation.navigate('Shop', { slug: report.shopSlug })
            }
          />
        </Card>
      </Section>
    </>
  );
}

function ReportedImages({ urls }: { urls: string[] }) {
  const services = useDeviceServices();
  const { runAction } = useAsyncAction();
  return (
    <Row gap="sm" wrap>
      {urls.map((url, index) => (
        <Touchable
          key={index}
          aria-label={`Open image ${index + 1}`}
          onPress={() => void runAction(() => services.openExternalUrl(url))}
        >
          <Thumbnail url={url} size={120} />
        </Touchable>
      ))}
    </Row>
  );
}
