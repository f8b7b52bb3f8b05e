import Hospital from 'lucide-react-native/icons/hospital';
import Wrench from 'lucide-react-native/icons/wrench';
import { ContactCard } from './ContactCard';

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

export const TechnicianContact = ({ technician }) =>
  technician && (
    <ContactCard
      icon={Wrench}
      title={technician.name}
      detail={joinLines('Technician', technician.phone)}
      phone={technician.phone}
    />
  );

export const HospitalContact = ({ hospital, children }) => (
  <ContactCard
    icon={Hospital}
    gap="md"
    title={hospital.name}
    detail={joinLines(hospital.address, hospital.contactName, hospital.contactPhone)}
    phone={hospital.contactPhone}
  >
    {children}
  </ContactCard>
);
