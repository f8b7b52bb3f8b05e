import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { joinDetails } from '../../utils/format';
import { AppIcon, RowCard } from '../common';
import { MACHINE_PRESENTER } from '../machines/machinePresenters';

export const MachineCheckbox = ({ machine, hospitalName, isChecked, onToggle }) => {
  const { title, detail } = MACHINE_PRESENTER.getCardProps(machine);
  return (
    <RowCard
      role="checkbox"
      aria-checked={isChecked}
      title={title}
      detail={joinDetails(detail, hospitalName)}
      tone={isChecked ? 'primary' : undefined}
      accessory={
        <AppIcon icon={isChecked ? SquareCheck : Square} tone={isChecked ? 'primary' : 'textQuiet'} size={24} />
      }
      onPress={onToggle}
    />
  );
};
