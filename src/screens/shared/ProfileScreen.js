import { formatCount, ROLE_LABELS } from '@mendward/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import User from 'lucide-react-native/icons/user';
import { Platform } from 'react-native';
import { ChoiceField, ConfirmButton, DetailList, Page, RowCard, toOptions } from '../../components/common';
import { AwayField } from '../../components/team/AwayField';
import { LeaveCompanyButton } from '../../components/team/LeaveCompanyButton';
import { useOrganization, useRow } from '../../hooks/useRows';
import { useServices } from '../../hooks/useServices';
import { useMember } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useThemePreference } from '../../hooks/useTheme';

const THEME_OPTIONS = toOptions({ system: 'Auto', light: 'Light', dark: 'Dark', dim: 'Night shift' });

export const ProfileScreen = ({ navigation }) => {
  const { account } = useServices();
  const member = useMember();
  const organization = useOrganization();
  const hospital = useRow('hospitals', member.hospitalId).row;
  const { themeName, setThemeName } = useThemePreference();
  const { unsentEntries, refusedEntries, pendingUploads, failedUploads } = useSyncStatus();
  const unsentCount = [unsentEntries, refusedEntries, pendingUploads, failedUploads].flat().length;
  const unsentText = `${formatCount(unsentCount, 'item')} not sent yet`;

  // A browser keeps the address, which would open the next user's session on this screen.
  const signOut = () => {
    if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
    return account.signOut();
  };

  return (
    <Page title="Profile">
      <RowCard icon={User} title={member.displayName} detail={member.email} gap="md">
        <DetailList
          items={{
            Role: ROLE_LABELS[member.role],
            Phone: member.phone,
            Company: organization?.name,
            Hospital: hospital?.name,
            Regions: member.regionNames.join(', '),
          }}
        />
      </RowCard>
      {member.role === 'technician' && <AwayField />}
      <ChoiceField label="Theme" options={THEME_OPTIONS} value={themeName} onChange={setThemeName} />
      <RowCard
        icon={CloudUpload}
        title="Waiting to send"
        detail={unsentCount > 0 ? unsentText : 'Everything has been sent'}
        onPress={() => navigation.navigate('Sync')}
      />
      <ConfirmButton
        icon={LogOut}
        label="Sign out"
        title="Sign out?"
        message={
          unsentCount > 0
            ? `You have ${unsentText}. Your unsent work stays on this device, and is sent when you next sign in here.`
            : 'The company’s data is removed from this device until you sign in again.'
        }
        confirmLabel="Yes, sign out"
        confirmVariant="primary"
        onConfirm={signOut}
      />
      {member.role === 'admin' && <LeaveCompanyButton />}
    </Page>
  );
};
