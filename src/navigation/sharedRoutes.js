import User from 'lucide-react-native/icons/user';
import { NotificationsScreen } from '../screens/shared/NotificationsScreen';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { SyncScreen } from '../screens/shared/SyncScreen';

export const PROFILE_TAB = { name: 'Profile', path: 'profile', label: 'Profile', icon: User, component: ProfileScreen };

export const SHARED_SCREENS = [
  { name: 'Notifications', path: 'notifications', component: NotificationsScreen },
  { name: 'Sync', path: 'sync', component: SyncScreen },
];
