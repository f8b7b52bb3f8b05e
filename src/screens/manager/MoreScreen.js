import { Page, RowCard, Stack } from '../../components/common';

const DETAILS = {
  Reports: 'PDF or CSV for any period',
  Hospitals: 'Contacts, regions and staff',
  Equipment: 'Machines, models, guides and labels',
  Team: 'Members and invitations',
  Contracts: 'Cover and planned maintenance',
  Company: 'On-call number and time zone',
  Profile: 'Theme and sign-out',
};

export const MoreScreen = ({ destinations, navigation }) => (
  <Page title="More">
    <Stack gap="sm">
      {destinations.map(({ name, label, icon }) => (
        <RowCard
          key={name}
          icon={icon}
          title={label}
          detail={DETAILS[name]}
          aria-label={label}
          accessibilityHint={DETAILS[name]}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </Stack>
  </Page>
);
