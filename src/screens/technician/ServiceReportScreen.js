import { canFinishWithoutVisit, getMinutesOnSite, REPAIR_OUTCOME_LABELS, submitReport } from '@mendward/domain';
import {
  Button,
  ChoiceField,
  DetailPage,
  FormField,
  Notice,
  Page,
  toOptions,
  YES_NO_OPTIONS,
} from '../../components/common';
import { MediaField } from '../../components/media/MediaField';
import { PartsField } from '../../components/reports/PartsField';
import { ReadingsField } from '../../components/reports/ReadingsField';
import { SignOffFields } from '../../components/reports/SignOffFields';
import { useCommandForm, useFieldValue } from '../../hooks/useCommandForm';
import { useNow } from '../../hooks/useNow';
import { createId } from '../../utils/createId';
import { parseInteger } from '../../utils/parseInteger';

// The outcome and the minutes are null until they are edited, so that a draft keeps following the ticket.
const EMPTY_REPORT = {
  outcome: null,
  workDone: '',
  attachments: [],
  parts: [],
  readings: [],
  minutesOnSite: null,
  signatoryName: '',
  signature: null,
};

const ReportForm = ({ ticket, navigation }) => {
  const isWithoutVisit = canFinishWithoutVisit(ticket);
  const defaultOutcome = isWithoutVisit ? 'fixed_remotely' : 'repaired';
  const timelineMinutes = String(getMinutesOnSite(ticket, useNow()));
  const { form, submit } = useCommandForm({
    definition: submitReport,
    draftKey: `report:${ticket.id}`,
    defaultValues: {
      ...EMPTY_REPORT,

      wasOutOfUse: !ticket.isMachineUsable,
    },
    toInput: (values) => ({
      ...values,
      ticketId: ticket.id,
      reportId: createId(),
      isWithoutVisit,
      outcome: values.outcome ?? defaultOutcome,
      minutesOnSite: parseInteger(values.minutesOnSite ?? timelineMinutes),
      parts: values.parts.map((part) => ({ ...part, qty: parseInteger(part.qty) })),
    }),
    onSent: () => navigation.goBack(),
  });
  const outcome = useFieldValue(form, 'outcome') ?? defaultOutcome;
  const minutesOnSite = useFieldValue(form, 'minutesOnSite') ?? timelineMinutes;

  return (
    <Page
      eyebrow={ticket.machine.name}
      title="Service report"
      footer={<Button label="Submit report" onPress={submit} />}
    >
      {isWithoutVisit && (
        <Notice title="Finishing without a visit" message="No travel is recorded. A screenshot will do as the photo." />
      )}
      <FormField
        form={form}
        name="outcome"
        value={outcome}
        control={ChoiceField}
        label="Outcome"
        options={toOptions(REPAIR_OUTCOME_LABELS)}
        hint="“Beyond repair” retires the machine."
      />
      <FormField form={form} name="workDone" label="Work done" multiline />
      <MediaField form={form} label="Photos of the result" />
      <PartsField form={form} />
      <ReadingsField form={form} />
      <FormField
        form={form}
        name="wasOutOfUse"
        control={ChoiceField}
        label="Was the machine really out of use?"
        options={YES_NO_OPTIONS}
      />
      {isWithoutVisit ? (
        <FormField form={form} name="signatoryName" label="Who confirmed the fix?" kind="name" />
      ) : (
        <>
          <FormField
            form={form}
            name="minutesOnSite"
            value={minutesOnSite}
            label="Minutes on site"
            kind="integer"
            hint="From your arrival, less any time on hold."
          />
          <SignOffFields form={form} />
        </>
      )}
    </Page>
  );
};

export const ServiceReportScreen = ({ navigation, route }) => (
  <DetailPage title="Service report" collection="tickets" id={route.params.id} keepsLastRow>
    {(ticket) => <ReportForm ticket={ticket} navigation={navigation} />}
  </DetailPage>
);
