import { ROLE_LABELS } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { useRowsById } from '../../hooks/useRows';
import { joinDetails } from '../../utils/format';
import { RowCard } from '../common';
import { PENDING_PILL } from '../tickets/ticketPills';

export const MemberCard = ({ member }) => {
  const navigation = useNavigation();
  const hospital = useRowsById('hospitals').get(member.hospitalId);
  return (
    <RowCard
      title={member.displayName}
      detail={joinDetails(hospital?.name, ...member.regionNames) || member.email}
      pills={[
        { label: ROLE_LABELS[member.role], tone: 'primary' },
        !member.active && { label: 'Deactivated', tone: 'danger' },
        member.isPending && PENDING_PILL,
      ]}
      onPress={() => navigation.navigate('Member', { id: member.id })}
    />
  );
};
