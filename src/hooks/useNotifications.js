import { getNotificationsQuery, markNotificationsRead, NOTIFICATION_LIMIT } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { usePagedQuery } from './usePagedQuery';
import { useRows } from './useRows';
import { useMember, useSendCommand, useSession } from './useSession';

// Firestore orders equal values by document id, in the direction of the query.
const compareNewestFirst = (first, second) => second.at - first.at || (first.id < second.id ? 1 : -1);

/** Returns the member's latest notifications as a source, with the actions on them. */
export const useNotifications = () => {
  const source = useRows('notifications');
  const navigation = useNavigation();
  const send = useSendCommand();
  const unreadIds = source.rows.filter((notification) => !notification.read).map(({ id }) => id);

  return {
    ...source,
    rows: [...source.rows].sort(compareNewestFirst),
    unreadCount: unreadIds.length,
    markAllRead: () => send(markNotificationsRead, { notificationIds: unreadIds }),
    openNotification: async ({ id, read, ticketId, visitId }) => {
      if (visitId) navigation.navigate('Visit', { id: visitId });
      else navigation.navigate('Ticket', { id: ticketId });
      if (!read) await send(markNotificationsRead, { notificationIds: [id] });
    },
  };
};

/** Like `useNotifications`, followed by the older ones a page at a time. Those count as read. */
export const useNotificationHistory = () => {
  const latest = useNotifications();
  const oldestLiveRow = latest.rows[NOTIFICATION_LIMIT - 1];
  const after = oldestLiveRow && { id: oldestLiveRow.id, at: oldestLiveRow.at };
  const older = usePagedQuery({ ...getNotificationsQuery(useMember()), after }, { isEnabled: Boolean(after) });
  const olderRows = older.rows.map((notification) => ({ ...notification, read: true }));

  return { ...latest, rows: [...latest.rows, ...olderRows], loadMore: older.loadMore };
};

/** Returns the notification that has just arrived, if any. */
export const useAlert = () => {
  const { store, dismiss } = useSession().alerts;
  return { notification: useStore(store, (state) => state.notification), dismiss };
};
