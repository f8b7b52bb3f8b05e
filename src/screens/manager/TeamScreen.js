import { isManager } from '@mendward/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { IconButton, ListPage } from '../../components/common';
import { InviteCard } from '../../components/team/InviteCard';
import { MemberCard } from '../../components/team/MemberCard';
import { useRows } from '../../hooks/useRows';

const isPendingInvite = (person) => person.status === 'pending';
const getSearchFields = ({ displayName, email, regionNames }) => [displayName, email, ...regionNames];

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'technicians', label: 'Technicians', matches: (person) => person.role === 'technician' },
  { value: 'staff', label: 'Hospital staff', matches: (person) => person.role === 'staff' },
  { value: 'managers', label: 'Managers', matches: isManager },
  { value: 'invited', label: 'Invited', matches: isPendingInvite },
  { value: 'deactivated', label: 'Deactivated', matches: (person) => person.active === false },
];

export const TeamScreen = ({ navigation }) => {
  const members = useRows('memberships');
  const invites = useRows('invites').rows.filter(isPendingInvite);
  return (
    <ListPage
      title="Team"
      actions={<IconButton icon={UserPlus} label="Invite someone" onPress={() => navigation.navigate('Invite')} />}
      source={{ ...members, rows: [...members.rows, ...invites] }}
      searchLabel="Name, e-mail or region"
      getSearchFields={getSearchFields}
      filters={FILTERS}
      renderRow={(person) =>
        isPendingInvite(person) ? <InviteCard invite={person} /> : <MemberCard member={person} />
      }
    />
  );
};
