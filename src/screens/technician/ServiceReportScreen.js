import { submitReport } from '@mendward/domain';
import { Button, FormField, Page } from '../../components/common';
import { MediaField } from '../../components/media/MediaField';
import { PartsField } from '../../components/reports/PartsField';
import { useCommandForm } from '../../hooks/useCommandForm';
import { createId } from '../../utils/createId';
import { parseInteger } from '../../utils/parseInteger';

const toInput = (values) => ({
  ...values,
  reportId: createId(),
  minutesOnSite: parseInteger(values.minutesOnSite),
  parts: values.parts.map((part) => ({ ...part, qty: parseInteger(part.qty) })),
});

export const ServiceReportScreen = ({ navigation, route }) => {
  const ticketId = route.params.id;
  const { form, submit } = useCommandForm({
    definition: submitReport,
    draftKey: `report:${ticketId}`,
    defaultValues: { ticketId, workDone: '', parts: [], minutesOnSite: '', signatoryName: '', attachments: [] },
    toInput,
    onSent: () => navigation.goBack(),
  });

  return (
    <Page title="Service report" footer={<Button label="Submit report" onPress={submit} />}>
      <FormField form={form} name="workDone" label="Work done" multiline />
      <FormField form={form} name="attachments" control={MediaField} label="Photos of the result" />
      <PartsField form={form} />
      <FormField form={form} name="minutesOnSite" label="Minutes on site" kind="integer" />
      <FormField form={form} name="signatoryName" label="Hospital signatory" kind="name" />
    </Page>
  );
};
