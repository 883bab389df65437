import { Screen, ScrollingQueryView } from '../../components/common';
import { AbuseReportDetails } from '../../components/moderation/AbuseReportDetails';
import { ActiveRestrictions } from '../../components/moderation/ActiveRestrictions';
import { ModerationActions } from '../../components/moderation/ModerationActions';
import { useAbuseReport } from '../../hooks/abuseReports';
import type { StackScreenProps } from '../../navigation/routeParams';

export function StaffAbuseReportScreen({
  navigation,
  route,
}: StackScreenProps<'StaffAbuseReport'>) {
  const reportQuery = useAbuseReport(route.params.abuseReportId);
  const { data } = reportQuery;
  const hasActions =
    data && (data.canDismiss || data.canTakeDownProduct || data.canSuspendShop);

  return (
    <Screen
      title="Report"
      footer={
        hasActions && (
          <ModerationActions report={data} onDismissed={navigation.goBack} />
        )
      }
    >
      <ScrollingQueryView query={reportQuery} skeletonHeights={[96, 240, 64]}>
        {report => (
          <>
            <ActiveRestrictions report={report} />
            <AbuseReportDetails report={report} />
          </>
        )}
      </ScrollingQueryView>
    </Screen>
  );
}
