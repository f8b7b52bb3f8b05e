import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import Phone from 'lucide-react-native/icons/phone';
import QrCode from 'lucide-react-native/icons/qr-code';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import { useOrganization, useRows } from '../../hooks/useRows';
import { Button, RowCard, Section } from '../common';

/** The steps that a new company has left. They show until its first ticket. */
export const SetupSteps = () => {
  const { navigate } = useNavigation();
  const organization = useOrganization();
  const sources = [
    useRows('tickets'),
    useRows('hospitals'),
    useRows('machines'),
    useRows('contracts'),
    useRows('memberships'),
    useRows('invites'),
  ];
  const [ticketCount, hospitalCount, machineCount, contractCount, memberCount, inviteCount] = sources.map(
    ({ rows }) => rows.length,
  );
  if (sources.some((source) => source.isLoading) || ticketCount > 0) return null;

  const steps = [
    hospitalCount === 0 && {
      icon: Hospital,
      title: 'Add your first hospital',
      detail: 'Its name, address and contact',
      routeName: 'HospitalForm',
    },
    machineCount === 0 && {
      icon: Stethoscope,
      title: 'Add its machines',
      detail: 'Model, serial and ward',
      routeName: 'MachineForm',
    },
    memberCount + inviteCount === 1 && {
      icon: Users,
      title: 'Invite your team',
      detail: 'Technicians and hospital staff',
      routeName: 'Invite',
    },
    contractCount === 0 && {
      icon: FileText,
      title: 'Add a contract',
      detail: 'It plans the maintenance visits',
      routeName: 'ContractForm',
    },
    !organization?.onCallPhone && {
      icon: Phone,
      title: 'Set the on-call number',
      detail: 'Staff get it with a critical ticket',
      routeName: 'Company',
    },
    { icon: QrCode, title: 'Print QR labels', detail: 'Staff scan one to report a fault', routeName: 'Labels' },
  ].filter(Boolean);
  const importKind = hospitalCount === 0 ? 'hospitals' : 'machines';

  return (
    <Section
      title="Get set up"
      action={
        machineCount === 0 && (
          <Button
            variant="link"
            label={`Import ${importKind}`}
            onPress={() => navigate('Import', { kind: importKind })}
          />
        )
      }
    >
      {steps.map(({ routeName, ...cardProps }, index) => (
        <RowCard
          key={routeName}
          tone={index === 0 ? 'primary' : undefined}
          onPress={() => navigate(routeName)}
          {...cardProps}
        />
      ))}
    </Section>
  );
};
