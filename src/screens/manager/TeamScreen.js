import { ROLE_LABELS } from '@mendward/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { IconButton, ListPage, RowCard } from '../../components/common';
import { useRows } from '../../hooks/useRows';

const getSearchFields = (person) => [person.displayName, person.email];

export const TeamScreen = ({ navigation }) => {
  const members = useRows('memberships');
  const invites = useRows('invites').rows;
  return (
    <ListPage
      title="Team"
      actions={<IconButton icon={UserPlus} label="Invite someone" onPress={() => navigation.navigate('Invite')} />}
      source={{ ...members, rows: [...members.rows, ...invites] }}
      searchLabel="Name or e-mail"
      getSearchFields={getSearchFields}
      renderRow={(person) => (
        <RowCard
          title={person.displayName}
          detail={person.email}
          pills={[{ label: ROLE_LABELS[person.role] }, person.sentAt && { label: 'Invited', tone: 'warning' }]}
        />
      )}
    />
  );
};
