import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { Button, LiveList, Page, RowCard } from '../../components/common';
import { useNotificationHistory } from '../../hooks/useNotifications';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../utils/format';

export const NotificationsScreen = () => {
  const notifications = useNotificationHistory();
  const now = useNow();
  const footer = notifications.unreadCount > 0 && (
    <Button variant="secondary" icon={CheckCheck} label="Mark all read" onPress={notifications.markAllRead} />
  );

  return (
    <Page title="Notifications" isList footer={footer}>
      <LiveList
        source={notifications}
        empty="Nothing yet. News about your tickets will appear here."
        emptyIcon={Bell}
        renderRow={(notification) => (
          <RowCard
            title={notification.title}
            detail={notification.body}
            tone={notification.read ? undefined : 'primary'}
            pills={[
              !notification.read && { label: 'New', tone: 'primary' },
              { label: formatAge(notification.at, now) },
            ]}
            onPress={() => notifications.openNotification(notification)}
          />
        )}
      />
    </Page>
  );
};
