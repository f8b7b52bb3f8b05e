import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { MachinesScreen } from '../screens/staff/MachinesScreen';
import { ScanScreen } from '../screens/staff/ScanScreen';
import { SelfDiagnosisScreen } from '../screens/staff/SelfDiagnosisScreen';
import { StaffHomeScreen } from '../screens/staff/StaffHomeScreen';
import { StaffTicketScreen } from '../screens/staff/StaffTicketScreen';
import { StaffTicketsScreen } from '../screens/staff/StaffTicketsScreen';
import { MACHINE_SCREENS, PROFILE_TAB, REPORTS_TAB, SHARED_SCREENS } from './sharedRoutes';

export const STAFF_ROUTES = {
  tabs: [
    { name: 'Home', path: '', label: 'Home', icon: House, component: StaffHomeScreen },
    { name: 'Tickets', path: 'tickets', label: 'Tickets', icon: ClipboardList, component: StaffTicketsScreen },
    { name: 'Machines', path: 'machines', label: 'Machines', icon: Stethoscope, component: MachinesScreen },
    REPORTS_TAB,
    PROFILE_TAB,
  ],
  screens: [
    { name: 'Ticket', path: 'ticket/:id', component: StaffTicketScreen },
    { name: 'SelfDiagnosis', path: 'troubleshoot/:id', component: SelfDiagnosisScreen },
    { name: 'Scan', path: 'scan', component: ScanScreen },
    ...MACHINE_SCREENS,
    ...SHARED_SCREENS,
  ],
};
