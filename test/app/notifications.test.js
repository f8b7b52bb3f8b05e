import { commentOnTicket, NOTIFICATION_LIMIT } from '@mendward/domain';
import { FlashList } from '@shopify/flash-list';
import { screen, waitFor } from '@testing-library/react-native';
import { createLiveCompany, pressControl, renderApp } from './support/renderApp';

test('the list goes on to notifications that are older than the live ones', async () => {
  const company = await createLiveCompany();
  const ticket = await company.reportFault(company.nurse, company.machine);
  const notificationCount = NOTIFICATION_LIMIT + 5;
  for (let index = 0; index < notificationCount; index += 1) {
    await company.send(company.manager, commentOnTicket, { ticketId: ticket.id, text: 'On its way.' });
  }
  await renderApp(company, company.nurse);
  await pressControl(/^Notifications/);

  await waitFor(() => expect(screen.UNSAFE_getAllByType(FlashList).at(-1).props.data).toHaveLength(notificationCount));
});
