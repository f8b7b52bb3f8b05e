import { useNavigation } from '@react-navigation/native';
import { useMember } from '../../hooks/useSession';
import { formatDay, formatTime, joinDetails } from '../../utils/format';
import { RowCard } from '../common';
import { describeVisitWork, getVisitPills } from './visitText';

export const VisitCard = ({ visit, showsDate, isClashing }) => {
  const navigation = useNavigation();
  const { role } = useMember();
  return (
    <RowCard
      title={joinDetails(
        showsDate && formatDay(visit.plannedStart),
        formatTime(visit.plannedStart),
        !showsDate && visit.hospital.name,
      )}
      detail={joinDetails(describeVisitWork(visit), role !== 'technician' && visit.technician?.name)}
      tone={isClashing ? 'danger' : undefined}
      pills={[isClashing && { label: 'Clash', tone: 'danger' }, ...getVisitPills(visit)]}
      onPress={() => navigation.navigate('Visit', { id: visit.id })}
    />
  );
};
