import { CONTRACT_TYPE_LABELS, formatCount } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../utils/format';
import { RowCard } from '../common';
import { formatVisitRate, getContractPills } from './contractText';

/** `contract` is a row of `useContracts`. */
export const ContractCard = ({ contract, showsHospital }) => {
  const navigation = useNavigation();
  const typeLabel = CONTRACT_TYPE_LABELS[contract.type];
  return (
    <RowCard
      title={showsHospital ? contract.hospitalName : typeLabel}
      detail={joinDetails(
        showsHospital ? typeLabel : formatVisitRate(contract),
        formatCount(contract.machineCount, 'machine'),
      )}
      pills={getContractPills(contract, useToday())}
      onPress={() => navigation.navigate('Contract', { id: contract.id })}
    />
  );
};
