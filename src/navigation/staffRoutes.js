import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { MachineScreen } from '../screens/shared/MachineScreen';
import { NewTicketScreen } from '../screens/shared/NewTicketScreen';
import { MachinesScreen } from '../screens/staff/MachinesScreen';
import { StaffHomeScreen } from '../screens/staff/StaffHomeScreen';
import { StaffTicketScreen } from '../screens/staff/StaffTicketScreen';
import { StaffTicketsScreen } from '../screens/staff/StaffTicketsScreen';
import { STAFF_GUIDE_SCREENS } from './guideRoutes';
import { STAFF_LABEL_SCREENS } from './labelRoutes';
import { REPORT_TABS } from './reportRoutes';
import { PROFILE_TAB, SHARED_SCREENS } from './sharedRoutes';

export const STAFF_ROUTES = {
  tabs: [
    { name: 'Home', path: '', label: 'Home', icon: House, component: StaffHomeScreen },
    { name: 'Tickets', path: 'tickets', label: 'Tickets', icon: ClipboardList, component: StaffTicketsScreen },
    { name: 'Machines', path: 'machines', label: 'Machines', icon: Stethoscope, component: MachinesScreen },
    ...REPORT_TABS,
    PROFILE_TAB,
  ],
  screens: [
    { name: 'Ticket', path: 'ticket/:id', component: StaffTicketScreen },
    { name: 'Machine', path: 'machine/:id', component: MachineScreen },
    { name: 'NewTicket', path: 'new-ticket', component: NewTicketScreen },
    ...STAFF_GUIDE_SCREENS,
    ...STAFF_LABEL_SCREENS,
    ...SHARED_SCREENS,
  ],
};
