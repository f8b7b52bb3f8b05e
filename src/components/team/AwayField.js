import { isAway, setAwayUntil } from '@mendward/domain';
import Plane from 'lucide-react-native/icons/plane';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useRow } from '../../hooks/useRows';
import { useMember } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { formatCalendarDate } from '../../utils/format';
import { Button, DateField, FormField, RowCard, Sheet, SheetButton } from '../common';

const AwaySheet = ({ awayUntil, onClose }) => {
  const { form, submit } = useCommandForm({ definition: setAwayUntil, defaultValues: { awayUntil }, onSent: onClose });
  return (
    <Sheet title="Away until" onClose={onClose}>
      <FormField
        form={form}
        name="awayUntil"
        control={DateField}
        label="Last day away"
        hint="Managers see this when they assign. Leave it empty if you are working."
        isOptional
      />
      <Button label="Save" onPress={submit} />
    </Sheet>
  );
};

export const AwayField = () => {
  const member = useMember();
  const membership = useRow('memberships', member.id).row ?? member;
  const awayUntil = isAway(membership, useToday()) ? membership.awayUntil : null;
  return (
    <SheetButton
      control={RowCard}
      icon={Plane}
      title="Away until"
      detail={awayUntil ? formatCalendarDate(awayUntil) : 'You are shown as working'}
      renderSheet={(onClose) => <AwaySheet awayUntil={awayUntil} onClose={onClose} />}
    />
  );
};
