import Hospital from 'lucide-react-native/icons/hospital';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Menu from 'lucide-react-native/icons/menu';
import Send from 'lucide-react-native/icons/send';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import { DashboardScreen } from '../screens/manager/DashboardScreen';
import { DispatchScreen } from '../screens/manager/DispatchScreen';
import { EquipmentScreen } from '../screens/manager/EquipmentScreen';
import { HospitalFormScreen } from '../screens/manager/HospitalFormScreen';
import { HospitalsScreen } from '../screens/manager/HospitalsScreen';
import { InviteScreen } from '../screens/manager/InviteScreen';
import { MachineFormScreen } from '../screens/manager/MachineFormScreen';
import { ManagerTicketScreen } from '../screens/manager/ManagerTicketScreen';
import { ModelFormScreen } from '../screens/manager/ModelFormScreen';
import { MoreScreen } from '../screens/manager/MoreScreen';
import { TeamScreen } from '../screens/manager/TeamScreen';
import { MachineScreen } from '../screens/shared/MachineScreen';
import { NewTicketScreen } from '../screens/shared/NewTicketScreen';
import { MANAGER_GUIDE_SCREENS } from './guideRoutes';
import { IMPORT_SCREENS } from './importRoutes';
import { MANAGER_LABEL_SCREENS } from './labelRoutes';
import { PROFILE_TAB, SHARED_SCREENS } from './sharedRoutes';

const RAIL_ONLY_TABS = [
  { name: 'Hospitals', path: 'hospitals', label: 'Hospitals', icon: Hospital, component: HospitalsScreen },
  { name: 'Equipment', path: 'equipment', label: 'Equipment', icon: Stethoscope, component: EquipmentScreen },
  { name: 'Team', path: 'team', label: 'Team', icon: Users, component: TeamScreen },
  PROFILE_TAB,
].map((tab) => ({ ...tab, isRailOnly: true }));

const MoreTab = ({ navigation }) => <MoreScreen destinations={RAIL_ONLY_TABS} navigation={navigation} />;

export const MANAGER_ROUTES = {
  hasSideRail: true,
  tabs: [
    { name: 'Dashboard', path: '', label: 'Dashboard', icon: LayoutDashboard, component: DashboardScreen },
    { name: 'Dispatch', path: 'dispatch', label: 'Dispatch', icon: Send, component: DispatchScreen },
    { name: 'More', path: 'more', label: 'More', icon: Menu, component: MoreTab, isBarOnly: true },
    ...RAIL_ONLY_TABS,
  ],
  screens: [
    { name: 'Ticket', path: 'ticket/:id', component: ManagerTicketScreen },
    { name: 'NewTicket', path: 'new-ticket', component: NewTicketScreen },
    { name: 'HospitalForm', path: 'hospital-form', component: HospitalFormScreen },
    { name: 'Machine', path: 'machine/:id', component: MachineScreen },
    { name: 'MachineForm', path: 'machine-form', component: MachineFormScreen },
    { name: 'ModelForm', path: 'model-form', component: ModelFormScreen },
    { name: 'Invite', path: 'invite', component: InviteScreen },
    ...IMPORT_SCREENS,
    ...MANAGER_GUIDE_SCREENS,
    ...MANAGER_LABEL_SCREENS,
    ...SHARED_SCREENS,
  ],
};
