import { getReportPresets, isManager, reportRequestSchema } from '@mendward/domain';
import { ErrorText, FormField, Notice, Page } from '../../components/common';
import { HospitalField } from '../../components/hospitals/HospitalField';
import { PeriodFields } from '../../components/periodReports/PeriodFields';
import { FormatButtons, FormatDescriptions } from '../../components/periodReports/ReportFormats';
import { ReportProgress } from '../../components/periodReports/ReportProgress';
import { useAction } from '../../hooks/useAction';
import { usePeriodReport } from '../../hooks/usePeriodReport';
import { useRowsById } from '../../hooks/useRows';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMember } from '../../hooks/useSession';
import { useIsOffline } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';

export const ReportsScreen = () => {
  const member = useMember();
  const ownHospitalId = isManager(member) ? null : member.hospitalId;
  const ownHospital = useRowsById('hospitals').get(ownHospitalId);
  const isOffline = useIsOffline();
  const presets = getReportPresets(useToday());
  const { exportReport, progress, cancel } = usePeriodReport();

  const { form, submit } = useSchemaForm({
    schema: reportRequestSchema,
    defaultValues: {
      fromDate: presets[0].fromDate,
      toDate: presets[0].toDate,
      hospitalId: ownHospitalId,
      format: 'pdf',
    },
    onSubmit: (request, { format }) => exportReport(request, format),
  });
  const { run, isRunning, errorMessage } = useAction((format) => {
    form.setFieldValue('format', format);
    return submit();
  });

  const footer = isRunning ? (
    <ReportProgress progress={progress} onCancel={cancel} />
  ) : (
    <>
      <ErrorText>{errorMessage}</ErrorText>
      <FormatButtons onSelect={run} />
    </>
  );
  return (
    <Page eyebrow={ownHospital?.name} title="Reports" footer={footer}>
      {isOffline && (
        <Notice
          tone="warning"
          title="Reports need a signal"
          message="A report is made from the full records, which are not on this device. Try again when you are online."
        />
      )}
      <PeriodFields form={form} presets={presets} />
      {isManager(member) && (
        <FormField
          form={form}
          name="hospitalId"
          control={HospitalField}
          placeholder="All hospitals"
          hint="For a customer, choose only their hospital."
          action={{ label: 'All hospitals', onPress: () => form.setFieldValue('hospitalId', null) }}
        />
      )}
      <FormatDescriptions />
    </Page>
  );
};
