import { Page, RowCard, Stack } from '../../components/common';

export const MoreScreen = ({ destinations, navigation }) => (
  <Page title="More">
    <Stack gap="sm">
      {destinations.map(({ name, label, icon }) => (
        <RowCard key={name} icon={icon} title={label} onPress={() => navigation.navigate(name)} />
      ))}
    </Stack>
  </Page>
);
