import { CONTRACT_TYPE_LABELS, formatCount } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../utils/format';
import { RowCard } from '../common';
import { PENDING_PILL } from '../tickets/ticketPills';
import { getContractPill } from './contractText';

/** `contract` needs its `hospitalName`. */
export const ContractCard = ({ contract }) => {
  const navigation = useNavigation();
  return (
    <RowCard
      title={contract.hospitalName}
      detail={joinDetails(CONTRACT_TYPE_LABELS[contract.type], formatCount(contract.machineIds.length, 'machine'))}
      pills={[getContractPill(contract, useToday()), contract.isPending && PENDING_PILL]}
      onPress={() => navigation.navigate('Contract', { id: contract.id })}
    />
  );
};
