import ChartColumn from 'lucide-react-native/icons/chart-column';
import User from 'lucide-react-native/icons/user';
import { LabelScreen } from '../screens/shared/LabelScreen';
import { MachineScreen } from '../screens/shared/MachineScreen';
import { MaintenanceRecordScreen } from '../screens/shared/MaintenanceRecordScreen';
import { NewTicketScreen } from '../screens/shared/NewTicketScreen';
import { NotificationsScreen } from '../screens/shared/NotificationsScreen';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { ReportsScreen } from '../screens/shared/ReportsScreen';
import { SyncScreen } from '../screens/shared/SyncScreen';
import { VisitScreen } from '../screens/shared/VisitScreen';

export const PROFILE_TAB = { name: 'Profile', path: 'profile', label: 'Profile', icon: User, component: ProfileScreen };
export const REPORTS_TAB = {
  name: 'Reports',
  path: 'reports',
  label: 'Reports',
  icon: ChartColumn,
  component: ReportsScreen,
};

/** The screens of the roles that can read machines: staff and managers. */
export const MACHINE_SCREENS = [
  { name: 'Machine', path: 'machine/:id', component: MachineScreen },
  { name: 'Label', path: 'label/:code', component: LabelScreen },
  { name: 'NewTicket', path: 'new-ticket', component: NewTicketScreen },
];

export const SHARED_SCREENS = [
  { name: 'Notifications', path: 'notifications', component: NotificationsScreen },
  { name: 'Visit', path: 'visit/:id', component: VisitScreen },
  { name: 'MaintenanceRecord', path: 'visit/:visitId/machine/:machineId', component: MaintenanceRecordScreen },
  { name: 'Sync', path: 'sync', component: SyncScreen },
];
