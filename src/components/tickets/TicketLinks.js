import { useNavigation } from '@react-navigation/native';
import { Button, Row } from '../common';

/** Links to a ticket's machine, and to the tickets before and after a "Still broken". */
export const TicketLinks = ({ ticket }) => {
  const navigation = useNavigation();
  const links = [
    ['Machine details', 'Machine', ticket.machineId],
    ['The earlier repair', 'Ticket', ticket.previousTicketId],
    ['The follow-up ticket', 'Ticket', ticket.followUpTicketId],
  ];
  return (
    <Row isWrapping>
      {links.map(
        ([label, routeName, id]) =>
          id && (
            <Button
              key={label}
              variant="secondary"
              label={label}
              isFlexible
              onPress={() => navigation.navigate(routeName, { id }, { pop: true })}
            />
          ),
      )}
    </Row>
  );
};
