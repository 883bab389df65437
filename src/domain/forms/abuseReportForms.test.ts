import {
  abuseReportFormSchema,
  moderationFormSchema,
} from './abuseReportForms';

it('requires a reason in a report', () => {
  const result = abuseReportFormSchema.safeParse({ reason: null, details: '' });

  expect(result.error?.issues[0]?.message).toBe('Choose a reason.');
});

it('replaces line breaks in the reason for a decision with spaces', () => {
  const { reason } = moderationFormSchema.parse({
    reason: 'Copied artwork.\r\n\nSecond warning. ',
  });

  expect(reason).toBe('Copied artwork. Second warning.');
});

it('rejects a blank reason for a decision', () => {
  const result = moderationFormSchema.safeParse({ reason: ' \n' });

  expect(result.error?.issues[0]?.message).toBe('This field is required.');
});
