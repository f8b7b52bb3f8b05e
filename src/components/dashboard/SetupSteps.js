import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import Phone from 'lucide-react-native/icons/phone';
import QrCode from 'lucide-react-native/icons/qr-code';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import { usePeople } from '../../hooks/usePeople';
import { useOrganization, useRows } from '../../hooks/useRows';
import { Button, PillRow, RowCard, Section } from '../common';

const STEPS = [
  {
    name: 'hospitals',
    icon: Hospital,
    title: 'Add your first hospital',
    detail: 'Its name, address and contact',
    routeName: 'HospitalForm',
    doneLabel: 'Hospital added',
  },
  {
    name: 'machines',
    icon: Stethoscope,
    title: 'Add its machines',
    detail: 'Model, serial and ward',
    routeName: 'MachineForm',
    doneLabel: 'Machines added',
  },
  {
    name: 'technician',
    icon: Wrench,
    title: 'Invite a technician',
    detail: 'They take jobs and file reports',
    routeName: 'Invite',
    params: { role: 'technician' },
    doneLabel: 'Technician invited',
  },
  {
    name: 'staff',
    icon: Users,
    title: 'Invite hospital staff',
    detail: 'They report faults',
    routeName: 'Invite',
    doneLabel: 'Staff invited',
  },
  {
    name: 'contracts',
    icon: FileText,
    title: 'Add a contract',
    detail: 'It plans the maintenance visits',
    routeName: 'ContractForm',
    doneLabel: 'Contract added',
  },
  {
    name: 'onCallPhone',
    icon: Phone,
    title: 'Set the on-call number',
    detail: 'Staff get it with a critical ticket',
    routeName: 'Company',
    doneLabel: 'On-call number set',
  },
  {
    name: 'labels',
    icon: QrCode,
    title: 'Print QR labels',
    detail: 'Staff scan one to report a fault',
    routeName: 'Labels',
  },
];

/** Returns whether each step is done, by its name, or null while that is loading. */
const useSetupProgress = () => {
  const organization = useOrganization();
  const sources = [useRows('hospitals'), useRows('machines'), useRows('contracts'), usePeople()];
  if (sources.some((source) => source.isLoading)) return null;

  const [hospitals, machines, contracts, people] = sources.map(({ rows }) => rows);
  return {
    hospitals: hospitals.length > 0,
    machines: machines.length > 0,
    technician: people.some(({ role }) => role === 'technician'),
    staff: people.some(({ role }) => role === 'staff'),
    contracts: contracts.length > 0,
    onCallPhone: Boolean(organization?.onCallPhone),
  };
};

/** What a new company has done, and the steps that it has left. */
export const SetupSteps = () => {
  const { navigate } = useNavigation();
  const progress = useSetupProgress();
  if (!progress) return null;

  const importKind = progress.hospitals ? 'machines' : 'hospitals';
  const importLink = !progress.machines && (
    <Button variant="link" label={`Import ${importKind}`} onPress={() => navigate('Import', { kind: importKind })} />
  );
  const doneSteps = STEPS.filter(({ name }) => progress[name]);
  const remainingSteps = STEPS.filter(({ name }) => !progress[name]);

  return (
    <Section title="Get set up" action={importLink}>
      <PillRow pills={doneSteps.map(({ doneLabel }) => ({ label: doneLabel, icon: Check, tone: 'good' }))} />
      {remainingSteps.map(({ name, icon, title, detail, routeName, params }, index) => (
        <RowCard
          key={name}
          icon={icon}
          title={title}
          detail={detail}
          tone={index === 0 ? 'primary' : undefined}
          onPress={() => navigate(routeName, params)}
        />
      ))}
    </Section>
  );
};
