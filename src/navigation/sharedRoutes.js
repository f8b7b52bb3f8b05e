import User from 'lucide-react-native/icons/user';
import { MaintenanceRecordScreen } from '../screens/shared/MaintenanceRecordScreen';
import { NotificationsScreen } from '../screens/shared/NotificationsScreen';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { SyncScreen } from '../screens/shared/SyncScreen';
import { VisitScreen } from '../screens/shared/VisitScreen';

export const PROFILE_TAB = { name: 'Profile', path: 'profile', label: 'Profile', icon: User, component: ProfileScreen };

export const SHARED_SCREENS = [
  { name: 'Notifications', path: 'notifications', component: NotificationsScreen },
  { name: 'Visit', path: 'visit/:id', component: VisitScreen },
  { name: 'MaintenanceRecord', path: 'visit/:visitId/machine/:machineId', component: MaintenanceRecordScreen },
  { name: 'Sync', path: 'sync', component: SyncScreen },
];
