import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shirt from 'lucide-react-native/icons/shirt';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet } from 'react-native';

import type { StaffAbuseReport } from '../../../data/api/generated/types';
import {
  LABEL_BY_ABUSE_REASON,
  LABEL_BY_ABUSE_TARGET_TYPE,
} from '../../../domain/abuseReports';
import { formatElapsedTime } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../theme';
import {
  Card,
  Column,
  IconCircle,
  Row,
  Thumbnail,
  Typography,
} from '../common';

const IMAGE_SIZE = 56;
const ICON_BY_TARGET_TYPE = {
  shop: Store,
  product: Shirt,
  message: MessageCircle,
};

export function AbuseReportRow({ report }: { report: StaffAbuseReport }) {
  const navigation = useNavigation();
  const { id, targetType } = report;
  const [imageUrl] = report.imageUrls;

  return (
    <Card
      onPress={() =>
        navigation.navigate('StaffAbuseReport', { abuseReportId: id })
      }
      style={styles.card}
    >
      <Row gap="md">
        {imageUrl ? (
          <Thumbnail url={imageUrl} size={IMAGE_SIZE} />
        ) : (
          <IconCircle
            icon={ICON_BY_TARGET_TYPE[targetType]}
            size={IMAGE_SIZE}
          />
        )}
        <Column fill>
          <Typography variant="bodyStrong">
            {LABEL_BY_ABUSE_REASON[report.reason]}
          </Typography>
          <Typography numberOfLines={1}>{report.title}</Typography>
          <Typography variant="caption" color="textSecondary">
            {joinDetails(
              LABEL_BY_ABUSE_TARGET_TYPE[targetType],
              formatElapsedTime(report.createdAt),
            )}
          </Typography>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
