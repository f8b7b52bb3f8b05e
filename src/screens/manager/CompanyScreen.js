import { updateOrganization } from '@mendward/domain';
import { timeZonesNames } from '@vvo/tzdb';
import { Button, ChoiceField, DetailPage, FormField, Page, SelectField } from '../../components/common';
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

const CompanyForm = ({ organization, navigation }) => {
  const { form, submit } = useCommandForm({
    definition: updateOrganization,
    defaultValues: organization,
    onSent: () => navigation.goBack(),
  });
  const timeZones = [...new Set([organization.timeZone, ...timeZonesNames])].map((id) => ({ id }));

  return (
    <Page title="Company" footer={<Button label="Save settings" onPress={submit} />}>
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

export const CompanyScreen = ({ navigation }) => (
  <DetailPage title="Company" collection="organizations" id={useMember().orgId}>
    {(organization) => <CompanyForm key={organization.updatedAt} organization={organization} navigation={navigation} />}
  </DetailPage>
);
