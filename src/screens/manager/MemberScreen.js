import { canManageRole, compareByUrgency, isAway, isUnfinished, ROLE_LABELS } from '@mendward/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button, DetailList, DetailPage, IconButton, InlineList, Notice, Page, Section } from '../../components/common';
import { ActivationButton } from '../../components/team/ActivationButton';
import { formatWorkplace } from '../../components/team/personText';
import { ContactCard } from '../../components/tickets/ContactCard';
import { TicketCard } from '../../components/tickets/TicketCard';
import { useRows, useRowsById } from '../../hooks/useRows';
import { useMember } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { formatCalendarDate } from '../../utils/format';

const MemberDetails = ({ member, navigation: { navigate } }) => {
  const { id } = member;
  const today = useToday();
  const canManage = canManageRole(useMember(), member);
  const hospital = useRowsById('hospitals').get(member.hospitalId);
  const tickets = useRows('tickets');
  const jobs = tickets.rows
    .filter((ticket) => ticket.technicianId === id && isUnfinished(ticket))
    .sort(compareByUrgency);
  const isTechnician = member.role === 'technician';

  return (
    <Page
      title="Team member"
      actions={
        canManage && <IconButton icon={Pencil} label="Edit member" onPress={() => navigate('MemberForm', { id })} />
      }
    >
      {!member.active && <Notice tone="danger" title="Deactivated" message="They cannot see or change anything." />}
      <ContactCard gap="md" title={member.displayName} detail={member.email} phone={member.phone}>
        <DetailList
          items={{
            Role: ROLE_LABELS[member.role],
            Phone: member.phone,
            Hospital: hospital?.name,
            Regions: isTechnician && formatWorkplace(member),
            'Away until': isAway(member, today) && formatCalendarDate(member.awayUntil),
          }}
        />
      </ContactCard>
      {(isTechnician || jobs.length > 0) && (
        <Section
          title="Active jobs"
          action={
            <Button
              variant="link"
              label="All their tickets"
              onPress={() => navigate('RelatedTickets', { technicianId: id })}
            />
          }
        >
          <InlineList
            source={{ ...tickets, rows: jobs }}
            empty="They have no active job."
            emptyIcon={CircleCheck}
            renderRow={(ticket) => <TicketCard ticket={ticket} />}
          />
        </Section>
      )}
      {canManage && <ActivationButton member={member} jobs={jobs} />}
    </Page>
  );
};

export const MemberScreen = ({ navigation, route }) => (
  <DetailPage title="Team member" collection="memberships" id={route.params.id}>
    {(member) => <MemberDetails member={member} navigation={navigation} />}
  </DetailPage>
);
