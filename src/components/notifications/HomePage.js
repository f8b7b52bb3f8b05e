import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useNotifications } from '../../hooks/useNotifications';
import { useNow } from '../../hooks/useNow';
import { useMember } from '../../hooks/useSession';
import { IconButton, Page } from '../common';

const getGreeting = (hour) => {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
};

const NotificationBell = () => {
  const navigation = useNavigation();
  const { unreadCount } = useNotifications();
  return (
    <IconButton
      icon={Bell}
      label={`Notifications, ${unreadCount} unread`}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};

/** The page of each role's first screen: a greeting, the member's name and the bell. */
export const HomePage = (pageProps) => (
  <Page
    eyebrow={getGreeting(new Date(useNow()).getHours())}
    title={useMember().displayName}
    actions={<NotificationBell />}
    {...pageProps}
  />
);
