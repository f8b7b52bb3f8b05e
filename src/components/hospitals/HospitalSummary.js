import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useHospitalRows } from '../../hooks/useRows';
import { formatPosition } from '../../utils/format';
import { Button, DetailList, FigureTiles, Notice, Row } from '../common';
import { HospitalContact } from '../tickets/TicketContacts';

const LINKS = [
  { label: 'Add machine', icon: Plus, routeName: 'MachineForm' },
  { label: 'Print labels', icon: QrCode, routeName: 'Labels' },
  { label: 'All its tickets', icon: ClipboardList, routeName: 'RelatedTickets' },
];

export const HospitalSummary = ({ hospital, openTicketCount, onEdit }) => {
  const { navigate } = useNavigation();
  const hospitalId = hospital.id;
  const tiles = [
    {
      label: 'Open tickets',
      value: openTicketCount,
      tone: 'warning',
      onPress: () => navigate('RelatedTickets', { hospitalId, status: 'unfinished' }),
    },
    {
      label: 'Machines',
      value: useHospitalRows('machines', hospitalId).rows.length,
      onPress: () => navigate('HospitalMachines', { hospitalId }),
    },
  ];

  return (
    <>
      {hospital.lat === null && (
        <Notice
          tone="warning"
          title="No position"
          message="Until you add one, technicians get no map and staff get no arrival time."
        >
          <Button variant="secondary" label="Add its position" onPress={onEdit} />
        </Notice>
      )}
      <FigureTiles tiles={tiles} />
      <HospitalContact hospital={hospital}>
        <DetailList
          items={{
            Region: hospital.regionName || 'None: offered to every technician',
            Position: formatPosition(hospital),
          }}
        />
      </HospitalContact>
      <Row isWrapping>
        {LINKS.map(({ routeName, ...buttonProps }) => (
          <Button
            key={routeName}
            variant="secondary"
            isFlexible
            onPress={() => navigate(routeName, { hospitalId })}
            {...buttonProps}
          />
        ))}
      </Row>
    </>
  );
};
