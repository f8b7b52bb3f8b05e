import { REPAIR_OUTCOME_LABELS } from '@mendward/domain';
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
import { useReportForm } from '../../hooks/useReportForm';

const ReportForm = ({ ticket, navigation }) => {
  const { form, submit, isWithoutVisit, outcome, minutesOnSite } = useReportForm(ticket, () => navigation.goBack());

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
      />
      {outcome === 'beyond_repair' && (
        <Notice tone="danger" title="This retires the machine" message="The hospital is told not to use it." />
      )}
      <FormField form={form} name="workDone" label="Work done" multiline />
      <MediaField form={form} label="Photos of the result" />
      <PartsField form={form} />
      <ReadingsField form={form} />
      <FormField
        form={form}
        name="wasOutOfUse"
        control={ChoiceField}
        label="Was the machine out of use until now?"
        hint="If so, the time counts as downtime in the hospital’s reports."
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
