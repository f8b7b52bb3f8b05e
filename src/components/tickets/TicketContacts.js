import Hospital from 'lucide-react-native/icons/hospital';
import Wrench from 'lucide-react-native/icons/wrench';
import { joinDetails } from '../../utils/format';
import { ContactCard } from './ContactCard';

export const TechnicianContact = ({ technician }) =>
  technician && (
    <ContactCard
      icon={Wrench}
      title={technician.name}
      detail={joinDetails('Technician', technician.phone)}
      phone={technician.phone}
    />
  );

export const HospitalContact = ({ hospital, children }) => (
  <ContactCard
    icon={Hospital}
    gap="md"
    title={hospital.name}
    detail={[hospital.address, hospital.contactName, hospital.contactPhone].filter(Boolean).join('\n')}
    phone={hospital.contactPhone}
  >
    {children}
  </ContactCard>
);
