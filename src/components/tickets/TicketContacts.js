import Signpost from 'lucide-react-native/icons/signpost';
import { useMember } from '../../hooks/useSession';
import { openDirections } from '../../utils/openDirections';
import { Button } from '../common';
import { ContactCard } from './ContactCard';

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

export const TechnicianContact = ({ technician }) =>
  technician && (
    <ContactCard title={technician.name} detail={joinLines('Technician', technician.phone)} phone={technician.phone} />
  );

/** A hospital's address and contact. A technician also gets directions. */
export const HospitalContact = ({ hospital, children }) => {
  const { role } = useMember();
  const detail = joinLines(hospital.address, hospital.contactName, hospital.contactPhone);
  return (
    <ContactCard gap="md" title={hospital.name} detail={detail} phone={hospital.contactPhone}>
      {role === 'technician' && (
        <Button variant="secondary" icon={Signpost} label="Directions" onPress={() => openDirections(hospital)} />
      )}
      {children}
    </ContactCard>
  );
};
