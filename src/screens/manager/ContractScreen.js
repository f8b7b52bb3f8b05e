import {
  acknowledgeContractEnd,
  CONTRACT_TYPE_LABELS,
  countMaintenance,
  deleteContract,
  formatCount,
  getContractVisitsQuery,
  isContractEndingSoon,
} from '@mendward/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import {
  Button,
  Card,
  Columns,
  CommandButton,
  DeleteButton,
  DetailList,
  DetailPage,
  IconButton,
  InlineList,
  Notice,
  Page,
  PickerSheet,
  PillRow,
  Row,
  Section,
  SheetButton,
} from '../../components/common';
import { getContractPill } from '../../components/contracts/contractText';
import { MACHINE_PRESENTER } from '../../components/machines/machinePresenters';
import { VisitCard } from '../../components/visits/VisitCard';
import { compareVisits } from '../../components/visits/visitText';
import { useLiveQuery, useRowsById } from '../../hooks/useRows';
import { useMember } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { formatCalendarDate } from '../../utils/format';

const ContractDetails = ({ contract, navigation }) => {
  const { id } = contract;
  const today = useToday();
  const hospital = useRowsById('hospitals').get(contract.hospitalId);
  const machinesById = useRowsById('machines');
  const machines = contract.machineIds
    .map((machineId) => machinesById.get(machineId))
    .filter((machine) => machine && !machine.isArchived);
  const visits = useLiveQuery(getContractVisitsQuery(useMember(), id));
  const { servicedCount, dueCount } = countMaintenance(visits.rows, today);
  const editContract = () => navigation.navigate('ContractForm', { id });

  const summary = (
    <>
      {isContractEndingSoon(contract, today) && contract.acknowledgedEndDate !== contract.endDate && (
        <Notice tone="warning" title="This contract ends soon">
          <Row isWrapping>
            <Button label="Extend it" isFlexible onPress={editContract} />
            <CommandButton
              variant="secondary"
              label="Let it end"
              isFlexible
              definition={acknowledgeContractEnd}
              payload={{ id }}
            />
          </Row>
        </Notice>
      )}
      <Card gap="md">
        <PillRow pills={[getContractPill(contract, today)]} />
        <DetailList
          items={{
            'First day': formatCalendarDate(contract.startDate),
            'Last day': formatCalendarDate(contract.endDate),
            Maintenance: `${formatCount(contract.visitsPerYear, 'visit')} a year`,
            'Machines serviced':
              !visits.isLoading && (dueCount === 0 ? 'None due yet' : `${servicedCount} of ${dueCount} due so far`),
          }}
        />
        <SheetButton
          variant="secondary"
          label={`${formatCount(machines.length, 'machine')} covered`}
          renderSheet={(onClose) => (
            <PickerSheet
              title="Machines covered"
              source={{ rows: machines }}
              presenter={MACHINE_PRESENTER}
              onSelect={(machine) => navigation.navigate('Machine', { id: machine.id })}
              onClose={onClose}
            />
          )}
        />
      </Card>
      <DeleteButton
        definition={deleteContract}
        id={id}
        message="Its planned visits are removed. Visits that took place are kept."
      />
    </>
  );
  const visitList = (
    <Section title="Maintenance visits">
      <InlineList
        source={{ ...visits, rows: [...visits.rows].sort(compareVisits) }}
        empty={contract.isPending ? 'Visits are planned once this has been sent.' : 'No visits are planned.'}
        renderRow={(visit) => <VisitCard visit={visit} showsDate />}
      />
    </Section>
  );

  return (
    <Page
      eyebrow={CONTRACT_TYPE_LABELS[contract.type]}
      title={hospital?.name}
      actions={<IconButton icon={Pencil} label="Edit contract" onPress={editContract} />}
      isWide
    >
      <Columns start={summary} end={visitList} />
    </Page>
  );
};

export const ContractScreen = ({ navigation, route }) => (
  <DetailPage title="Contract" collection="contracts" id={route.params.id}>
    {(contract) => <ContractDetails contract={contract} navigation={navigation} />}
  </DetailPage>
);
