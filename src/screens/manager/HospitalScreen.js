import { deleteHospital, HOSPITAL_HAS_OPEN_TICKETS, isUnfinished } from '@mendward/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import {
  Button,
  Columns,
  DeleteButton,
  DetailList,
  DetailPage,
  FigureTiles,
  IconButton,
  InlineList,
  Notice,
  Page,
  Row,
  Section,
} from '../../components/common';
import { ContractCard } from '../../components/contracts/ContractCard';
import { MemberCard } from '../../components/team/MemberCard';
import { HospitalContact } from '../../components/tickets/TicketContacts';
import { useHospitalRows } from '../../hooks/useRows';
import { formatPosition } from '../../utils/format';

const HospitalDetails = ({ hospital, navigation }) => {
  const hospitalId = hospital.id;
  const machineCount = useHospitalRows('machines', hospitalId).rows.length;
  const openCount = useHospitalRows('tickets', hospitalId).rows.filter(isUnfinished).length;
  const contracts = useHospitalRows('contracts', hospitalId);
  const staff = useHospitalRows('memberships', hospitalId);

  const summary = (
    <>
      {hospital.lat === null && (
        <Notice
          tone="warning"
          title="No position"
          message="Until you add one, technicians get no map and staff get no arrival time."
        />
      )}
      <FigureTiles
        tiles={[
          {
            label: 'Open tickets',
            value: openCount,
            tone: 'warning',
            onPress: () =>
              navigation.popTo('Tabs', { screen: 'Tickets', params: { hospitalId, status: 'unfinished' } }),
          },
          {
            label: 'Machines',
            value: machineCount,
            onPress: () => navigation.navigate('HospitalMachines', { hospitalId }),
          },
        ]}
      />
      <HospitalContact hospital={hospital}>
        <DetailList
          items={{
            Region: hospital.regionName || 'None: offered to every technician',
            Position: formatPosition(hospital),
          }}
        />
      </HospitalContact>
      <Row isWrapping>
        <Button
          variant="secondary"
          icon={Plus}
          label="Add machine"
          isFlexible
          onPress={() => navigation.navigate('MachineForm', { hospitalId })}
        />
        <Button
          variant="secondary"
          icon={QrCode}
          label="Print labels"
          isFlexible
          onPress={() => navigation.navigate('Labels', { hospitalId })}
        />
      </Row>
    </>
  );
  const related = (
    <>
      <Section title="Contracts">
        <InlineList
          source={contracts}
          empty="This hospital has no contract."
          emptyAction={{ label: 'Add contract', onPress: () => navigation.navigate('ContractForm', { hospitalId }) }}
          renderRow={(contract) => <ContractCard contract={{ ...contract, hospitalName: hospital.name }} />}
        />
      </Section>
      <Section title="Staff">
        <InlineList
          source={staff}
          empty="Nobody here has an account yet."
          emptyAction={{ label: 'Invite someone', onPress: () => navigation.navigate('Invite', { hospitalId }) }}
          renderRow={(member) => <MemberCard member={member} />}
        />
      </Section>
      <DeleteButton
        definition={deleteHospital}
        id={hospitalId}
        blocker={openCount > 0 && HOSPITAL_HAS_OPEN_TICKETS}
        message="Its machines and contracts are deleted too, and its staff lose access. Past tickets and reports are kept."
      />
    </>
  );

  return (
    <Page
      title={hospital.name}
      actions={
        <IconButton
          icon={Pencil}
          label="Edit hospital"
          onPress={() => navigation.navigate('HospitalForm', { id: hospitalId })}
        />
      }
      isWide
    >
      <Columns start={summary} end={related} />
    </Page>
  );
};

export const HospitalScreen = ({ navigation, route }) => (
  <DetailPage title="Hospital" collection="hospitals" id={route.params.id}>
    {(hospital) => <HospitalDetails hospital={hospital} navigation={navigation} />}
  </DetailPage>
);
