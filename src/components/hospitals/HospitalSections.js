import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useContracts } from '../../hooks/useContracts';
import { usePeople } from '../../hooks/usePeople';
import { AppText, Button, InlineList, Section } from '../common';
import { ContractCard } from '../contracts/ContractCard';
import { PersonCard } from '../team/PersonCard';

const PAGE_SIZE = 10;

const RelatedSection = ({ title, source, empty, addAction, renderRow }) => {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const loadMore = source.rows.length > shownCount && (() => setShownCount(shownCount + PAGE_SIZE));

  return (
    <Section title={title} action={<Button variant="link" icon={Plus} {...addAction} />}>
      {source.rows.length === 0 && !source.isLoading ? (
        <AppText tone="textSecondary">{empty}</AppText>
      ) : (
        <InlineList source={{ ...source, rows: source.rows.slice(0, shownCount), loadMore }} renderRow={renderRow} />
      )}
    </Section>
  );
};

export const HospitalContracts = ({ hospitalId }) => {
  const navigation = useNavigation();
  const contracts = useContracts(hospitalId);
  const rows = [...contracts.rows].sort((first, second) => second.endDate.localeCompare(first.endDate));
  return (
    <RelatedSection
      title="Contracts"
      source={{ ...contracts, rows }}
      empty="This hospital has no contract."
      addAction={{ label: 'Add contract', onPress: () => navigation.navigate('ContractForm', { hospitalId }) }}
      renderRow={(contract) => <ContractCard contract={contract} />}
    />
  );
};

export const HospitalStaff = ({ hospitalId }) => {
  const navigation = useNavigation();
  const people = usePeople();
  const rows = people.rows
    .filter((person) => person.hospitalId === hospitalId)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
  return (
    <RelatedSection
      title="Staff"
      source={{ ...people, rows }}
      empty="Nobody here has an account yet."
      addAction={{ label: 'Invite someone', onPress: () => navigation.navigate('Invite', { hospitalId }) }}
      renderRow={(person) => <PersonCard person={person} detail={person.email} />}
    />
  );
};
