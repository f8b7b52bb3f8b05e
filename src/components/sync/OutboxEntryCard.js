import { getCommandDefinition, getTicketReference } from '@mendward/domain';
import { useRowsById } from '../../hooks/useRows';
import { formatDateTime, joinDetails } from '../../utils/format';
import { AppText, Button, ConfirmButton, ErrorText, Row, RowCard } from '../common';

export const OutboxEntryCard = ({ entry, onRetry, onDismiss }) => {
  const { command, refusal } = entry;
  const definition = getCommandDefinition(command.type);
  const { ticketId, machineId } = command.payload;
  const ticket = useRowsById('tickets').get(ticketId);
  const machine = useRowsById('machines').get(machineId) ?? ticket?.machine;
  const userText = definition?.getUserText?.(command.payload);

  return (
    <RowCard
      title={definition?.label ?? 'Change'}
      detail={joinDetails(
        ticketId && `Ticket ${getTicketReference(ticketId)}`,
        machine?.name,
        formatDateTime(command.at),
      )}
      tone={refusal && 'danger'}
      pills={[!refusal && { label: 'Waiting to send', tone: 'warning' }]}
    >
      {Boolean(userText) && <AppText selectable>{userText}</AppText>}
      {refusal && (
        <>
          <ErrorText>{refusal.message}</ErrorText>
          <Row>
            {definition && <Button variant="secondary" label="Retry" isFlexible onPress={() => onRetry(entry)} />}
            {userText ? (
              <ConfirmButton
                label="Dismiss"
                isFlexible
                title="Dismiss this change?"
                message="What you wrote, and any photos with it, will be deleted."
                confirmLabel="Delete it"
                onConfirm={() => onDismiss(entry)}
              />
            ) : (
              <Button variant="danger" label="Dismiss" isFlexible onPress={() => onDismiss(entry)} />
            )}
          </Row>
        </>
      )}
    </RowCard>
  );
};
