import Wrench from 'lucide-react-native/icons/wrench';
import { JobScreen } from '../screens/technician/JobScreen';
import { MyJobsScreen } from '../screens/technician/MyJobsScreen';
import { ServiceReportScreen } from '../screens/technician/ServiceReportScreen';
import { PROFILE_TAB, SHARED_SCREENS } from './sharedRoutes';

export const TECHNICIAN_ROUTES = {
  tabs: [{ name: 'Jobs', path: '', label: 'My Jobs', icon: Wrench, component: MyJobsScreen }, PROFILE_TAB],
  screens: [
    { name: 'Ticket', path: 'ticket/:id', component: JobScreen },
    { name: 'ServiceReport', path: 'ticket/:id/report', component: ServiceReportScreen },
    ...SHARED_SCREENS,
  ],
};
