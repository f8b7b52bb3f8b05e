import { markNotificationsRead } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useRows } from './useRows';
import { useSendCommand, useSession } from './useSession';

/** Returns the member's latest notifications as a source, with the actions on them. */
export const useNotifications = () => {
  const source = useRows('notifications');
  const navigation = useNavigation();
  const send = useSendCommand();
  const unreadIds = source.rows.filter((notification) => !notification.read).map(({ id }) => id);

  return {
    ...source,
    rows: [...source.rows].sort((first, second) => second.at - first.at),
    unreadCount: unreadIds.length,
    markAllRead: () => send(markNotificationsRead, { notificationIds: unreadIds }),
    openNotification: async ({ id, read, ticketId, visitId }) => {
      if (visitId) navigation.navigate('Visit', { id: visitId });
      else navigation.navigate('Ticket', { id: ticketId });
      if (!read) await send(markNotificationsRead, { notificationIds: [id] });
    },
  };
};

/** Returns the notification that has just arrived, if any. */
export const useAlert = () => {
  const { store, dismiss } = useSession().alerts;
  return { notification: useStore(store, (state) => state.notification), dismiss };
};
