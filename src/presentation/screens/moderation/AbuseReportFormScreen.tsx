import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { LABEL_BY_ABUSE_REASON } from '../../../domain/abuseReports';
import { abuseReportFormSchema } from '../../../domain/forms/abuseReportForms';
import { Button, Notice, useToast } from '../../components/common';
import {
  FormScreen,
  SelectField,
  submitForm,
  TextField,
  useSchemaForm,
} from '../../components/forms';
import { useCreateAbuseReport } from '../../hooks/abuseReports';
import type { StackScreenProps } from '../../navigation/routeParams';

const REASON_OPTIONS = Object.entries(LABEL_BY_ABUSE_REASON).map(
  ([value, label]) => ({ value, label }),
);

export function AbuseReportFormScreen({
  navigation,
  route: { params: target },
}: StackScreenProps<'AbuseReportForm'>) {
  const showToast = useToast();
  const createReport = useCreateAbuseReport();
  const form = useSchemaForm(abuseReportFormSchema, {
    reason: null,
    details: '',
  });

  function handleSubmit() {
    return submitForm(form, async values => {
      await createReport.mutateAsync({ ...target, ...values });
      showToast('Thank you. Our team will review your report.');
      navigation.goBack();
    });
  }

  return (
    <FormScreen
      title={`Report this ${target.targetType}`}
      control={form.control}
      footer={
        <Button label="Send report" requiresConnection onPress={handleSubmit} />
      }
    >
      <Notice
        icon={ShieldCheck}
        title="Your report is confidential"
        message={`Our team gets a copy of the ${target.targetType}. The person behind it isn't told who reported it.`}
      />
      <SelectField
        control={form.control}
        name="reason"
        label="What's wrong?"
        options={REASON_OPTIONS}
      />
      <TextField
        control={form.control}
        name="details"
        label="Details (optional)"
        placeholder="Anything that helps us understand"
        multiline
      />
    </FormScreen>
  );
}
