import { canManageRole, isUnfinished, ROLE_LABELS } from '@mendward/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { DetailList, DetailPage, IconButton, Notice, Page, Section } from '../../components/common';
import { ActivationButton } from '../../components/team/ActivationButton';
import { ContactCard } from '../../components/tickets/ContactCard';
import { TicketCard } from '../../components/tickets/TicketCard';
import { useRows, useRowsById } from '../../hooks/useRows';
import { useMember } from '../../hooks/useSession';
import { formatCalendarDate } from '../../utils/format';

const MemberDetails = ({ member, navigation }) => {
  const canManage = canManageRole(useMember(), member);
  const hospital = useRowsById('hospitals').get(member.hospitalId);
  const jobs = useRows('tickets').rows.filter((ticket) => ticket.technicianId === member.id && isUnfinished(ticket));

  return (
    <Page
      title="Team member"
      actions={
        canManage && (
          <IconButton
            icon={Pencil}
            label="Edit member"
            onPress={() => navigation.navigate('MemberForm', { id: member.id })}
          />
        )
      }
    >
      {!member.active && <Notice tone="danger" title="Deactivated" message="They cannot see or change anything." />}
      <ContactCard
        icon={User}
        gap="md"
        title={member.displayName}
        detail={ROLE_LABELS[member.role]}
        phone={member.phone}
      >
        <DetailList
          items={{
            'E-mail': member.email,
            Phone: member.phone,
            Hospital: hospital?.name,
            Regions: member.role === 'technician' && (member.regionNames.join(', ') || 'All'),
            'Away until': member.awayUntil && formatCalendarDate(member.awayUntil),
          }}
        />
      </ContactCard>
      {jobs.length > 0 && (
        <Section title="Active jobs">
          {jobs.map((ticket) => (
            <TicketCard key={ticket.id} ticket={ticket} />
          ))}
        </Section>
      )}
      {canManage && <ActivationButton member={member} />}
    </Page>
  );
};

export const MemberScreen = ({ navigation, route }) => (
  <DetailPage title="Team member" collection="memberships" id={route.params.id}>
    {(member) => <MemberDetails member={member} navigation={navigation} />}
  </DetailPage>
);
