import { CONTRACT_TYPE_LABELS, deleteContract, getContractVisitsQuery } from '@mendward/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { Columns, DeleteButton, DetailPage, IconButton, InlineList, Page, Section } from '../../components/common';
import { ContractSummary } from '../../components/contracts/ContractSummary';
import { RenewalNotice } from '../../components/contracts/RenewalNotice';
import { VisitCard } from '../../components/visits/VisitCard';
import { compareVisits } from '../../components/visits/visitText';
import { useLiveQuery, useRowsById } from '../../hooks/useRows';
import { useMember } from '../../hooks/useSession';

const ContractDetails = ({ contract, navigation }) => {
  const { id } = contract;
  const hospital = useRowsById('hospitals').get(contract.hospitalId);
  const visits = useLiveQuery(getContractVisitsQuery(useMember(), id));

  const summary = (
    <>
      <RenewalNotice contract={contract} />
      <ContractSummary contract={contract} visits={visits} />
    </>
  );
  const related = (
    <>
      <Section title="Maintenance visits">
        <InlineList
          source={{
            ...visits,
            isLoading: visits.isLoading && !contract.isLocalOnly,
            rows: [...visits.rows].sort(compareVisits),
          }}
          empty={contract.isLocalOnly ? 'Visits are planned once this has been sent.' : 'No visits are planned.'}
          renderRow={(visit) => <VisitCard visit={visit} showsDate />}
        />
      </Section>
      <DeleteButton
        definition={deleteContract}
        id={id}
        message="Its planned visits are removed. Visits that took place are kept."
      />
    </>
  );

  return (
    <Page
      eyebrow={CONTRACT_TYPE_LABELS[contract.type]}
      title={hospital?.name}
      actions={
        <IconButton icon={Pencil} label="Edit contract" onPress={() => navigation.navigate('ContractForm', { id })} />
      }
      isWide
    >
      <Columns start={summary} end={related} />
    </Page>
  );
};

export const ContractScreen = ({ navigation, route }) => (
  <DetailPage title="Contract" collection="contracts" id={route.params.id} hidesArchived>
    {(contract) => <ContractDetails contract={contract} navigation={navigation} />}
  </DetailPage>
);
