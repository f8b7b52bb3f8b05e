import { isManager, ROLE_LABELS } from '@mendward/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { AddButton, ListPage } from '../../components/common';
import { InviteActions } from '../../components/team/InviteActions';
import { PersonCard } from '../../components/team/PersonCard';
import { formatWorkplace, getPersonPills } from '../../components/team/personText';
import { useNow } from '../../hooks/useNow';
import { usePeople } from '../../hooks/usePeople';

const getSearchFields = ({ displayName, email, hospitalName, regionNames }) => [
  displayName,
  email,
  hospitalName,
  ...regionNames,
];

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'technicians', label: 'Technicians', matches: (person) => person.role === 'technician' },
  {
    value: 'out',
    label: 'Out on a job',
    matches: (person) => person.currentJob,
    empty: 'No technician is out on a job.',
  },
  { value: 'staff', label: 'Hospital staff', matches: (person) => person.role === 'staff' },
  { value: 'managers', label: 'Managers', matches: isManager },
  { value: 'invited', label: 'Invited', matches: (person) => person.isInvite, empty: 'No invitation is waiting.' },
  {
    value: 'deactivated',
    label: 'Deactivated',
    matches: (person) => person.active === false,
    empty: 'Nobody is deactivated.',
  },
];

const INVITE_ACTION = { width: 180, render: (person) => person.isInvite && <InviteActions invite={person} /> };

const createTable = (people, now) => ({
  rowNoun: 'team member',
  getRouteName: (person) => (person.isInvite ? null : 'Member'),
  action: people.some((person) => person.isInvite) ? INVITE_ACTION : undefined,
  columns: [
    { title: 'Name', flex: 5, getCell: ({ displayName, email }) => ({ text: displayName, detail: email }) },
    {
      title: 'Role',
      flex: 4,
      getCell: (person) => ({ text: ROLE_LABELS[person.role], detail: formatWorkplace(person) }),
    },
    { title: 'Phone', flex: 3, getCell: ({ phone }) => ({ text: phone }) },
    { title: 'Status', flex: 4, getCell: (person) => ({ pills: getPersonPills(person, now) }) },
  ],
});

export const TeamScreen = ({ navigation }) => {
  const people = usePeople();
  return (
    <ListPage
      title="Team"
      actions={<AddButton icon={UserPlus} label="Invite someone" onPress={() => navigation.navigate('Invite')} />}
      source={people}
      searchLabel="Name, hospital or region"
      getSearchFields={getSearchFields}
      filters={FILTERS}
      table={createTable(people.rows, useNow())}
      renderRow={(person) => <PersonCard person={person} />}
    />
  );
};
