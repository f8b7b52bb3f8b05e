import { useNavigation } from '@react-navigation/native';
import { AppText, RowCard } from '../common';
import { MACHINE_PRESENTER } from './machinePresenters';

export const MachineCard = ({ machine, hospitalName }) => {
  const navigation = useNavigation();
  return (
    <RowCard
      {...MACHINE_PRESENTER.getCardProps(machine)}
      onPress={() => navigation.navigate('Machine', { id: machine.id })}
    >
      {hospitalName && (
        <AppText variant="detail" tone="textQuiet">
          {hospitalName}
        </AppText>
      )}
    </RowCard>
  );
};
