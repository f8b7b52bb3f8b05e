import { ROLE_LABELS } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../utils/format';
import { PillRow, RowCard } from '../common';
import { InviteActions } from './InviteActions';
import { formatWorkplace, getPersonPills } from './personText';

const describePerson = (person) =>
  joinDetails(ROLE_LABELS[person.role], formatWorkplace(person), person.isInvite && person.email);

/** A member or a pending invitation. `person` is a row of `usePeople`. */
export const PersonCard = ({ person, detail = describePerson(person) }) => {
  const navigation = useNavigation();
  const openMember = () => navigation.navigate('Member', { id: person.id });
  return (
    <RowCard title={person.displayName} detail={detail} onPress={person.isInvite ? undefined : openMember}>
      <PillRow pills={getPersonPills(person, useNow())} />
      {person.isInvite && <InviteActions invite={person} />}
    </RowCard>
  );
};
