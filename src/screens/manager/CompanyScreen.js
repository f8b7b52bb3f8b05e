import { updateOrganization } from '@mendward/domain';
import { useStore } from '@tanstack/react-form';
import { timeZonesNames } from '@vvo/tzdb';
import { AppText, Button, ChoiceField, DetailPage, FormField, Page, SelectField } from '../../components/common';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useMember } from '../../hooks/useSession';

const TRAFFIC_OPTIONS = [
  { value: 0.8, label: 'Light' },
  { value: 1, label: 'Usual city' },
  { value: 1.3, label: 'Heavy' },
  { value: 1.7, label: 'Very heavy' },
];

const formatTimeZone = ({ id }) => id.replaceAll('_', ' ').replaceAll('/', ' / ');
const TIME_ZONE_PRESENTER = {
  getSearchFields: (zone) => [formatTimeZone(zone)],
  getCardProps: (zone) => ({ title: formatTimeZone(zone) }),
};

const CompanyForm = ({ settings }) => {
  const { form, submit } = useCommandForm({
    definition: updateOrganization,
    defaultValues: settings,
    onSent: () => form.reset(),
  });
  const timeZones = [...new Set([settings.timeZone, ...timeZonesNames])].map((id) => ({ id }));
  const isSaved = useStore(form.store, (state) => state.isDefaultValue);

  const footer = (
    <>
      <AppText variant="label" tone={isSaved ? 'textSecondary' : 'warning'} role="status" isCentered>
        {isSaved ? 'These settings are saved.' : 'You have unsaved changes.'}
      </AppText>
      {!isSaved && <Button label="Save settings" onPress={submit} />}
    </>
  );
  return (
    <Page title="Company" footer={footer}>
      <FormField form={form} name="name" label="Company name" kind="name" />
      <FormField
        form={form}
        name="onCallPhone"
        label="On-call phone"
        kind="phone"
        hint="Printed on labels, and offered to staff with a critical ticket."
      />
      <FormField
        form={form}
        name="timeZone"
        control={SelectField}
        label="Time zone"
        hint="Decides where days begin in figures, reports and contracts."
        source={{ rows: timeZones }}
        presenter={TIME_ZONE_PRESENTER}
      />
      <FormField
        form={form}
        name="trafficFactor"
        control={ChoiceField}
        label="Local traffic"
        hint="Scales the arrival times that hospitals see."
        options={TRAFFIC_OPTIONS}
      />
    </Page>
  );
};

// The key restarts the form from the saved settings whenever they change.
const renderForm = ({ name, onCallPhone, timeZone, trafficFactor }) => {
  const settings = { name, onCallPhone, timeZone, trafficFactor };
  return <CompanyForm key={JSON.stringify(settings)} settings={settings} />;
};

export const CompanyScreen = () => (
  <DetailPage title="Company" collection="organizations" id={useMember().orgId}>
    {renderForm}
  </DetailPage>
);
