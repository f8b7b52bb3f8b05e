import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Menu from 'lucide-react-native/icons/menu';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import { DispatchBadge } from '../components/dispatch/DispatchBadge';
import { AllTicketsScreen } from '../screens/manager/AllTicketsScreen';
import { AttentionScreen } from '../screens/manager/AttentionScreen';
import { CompanyScreen } from '../screens/manager/CompanyScreen';
import { ContractFormScreen } from '../screens/manager/ContractFormScreen';
import { ContractScreen } from '../screens/manager/ContractScreen';
import { ContractsScreen } from '../screens/manager/ContractsScreen';
import { DashboardScreen } from '../screens/manager/DashboardScreen';
import { DispatchScreen } from '../screens/manager/DispatchScreen';
import { EquipmentScreen } from '../screens/manager/EquipmentScreen';
import { GuideEditorScreen } from '../screens/manager/GuideEditorScreen';
import { HospitalFormScreen } from '../screens/manager/HospitalFormScreen';
import { HospitalScreen } from '../screens/manager/HospitalScreen';
import { HospitalsScreen } from '../screens/manager/HospitalsScreen';
import { ImportScreen } from '../screens/manager/ImportScreen';
import { InviteScreen } from '../screens/manager/InviteScreen';
import { LabelsScreen } from '../screens/manager/LabelsScreen';
import { MachineFormScreen } from '../screens/manager/MachineFormScreen';
import { ManagerTicketScreen } from '../screens/manager/ManagerTicketScreen';
import { MemberFormScreen } from '../screens/manager/MemberFormScreen';
import { MemberScreen } from '../screens/manager/MemberScreen';
import { ModelFormScreen } from '../screens/manager/ModelFormScreen';
import { ModelScreen } from '../screens/manager/ModelScreen';
import { ModelsScreen } from '../screens/manager/ModelsScreen';
import { MoreScreen } from '../screens/manager/MoreScreen';
import { MoveMachineScreen } from '../screens/manager/MoveMachineScreen';
import { TeamScreen } from '../screens/manager/TeamScreen';
import { WeekScreen } from '../screens/manager/WeekScreen';
import { MACHINE_SCREENS, PROFILE_TAB, REPORTS_TAB, SHARED_SCREENS } from './sharedRoutes';

const RAIL_ONLY_TABS = [
  REPORTS_TAB,
  {
    name: 'Hospitals',
    path: 'hospitals',
    label: 'Hospitals',
    icon: Hospital,
    component: HospitalsScreen,
    startsGroup: true,
  },
  { name: 'Equipment', path: 'equipment', label: 'Equipment', icon: Stethoscope, component: EquipmentScreen },
  { name: 'Team', path: 'team', label: 'Team', icon: Users, component: TeamScreen },
  { name: 'Contracts', path: 'contracts', label: 'Contracts', icon: FileText, component: ContractsScreen },
  { name: 'Company', path: 'company', label: 'Company', icon: Settings, component: CompanyScreen, startsGroup: true },
  PROFILE_TAB,
].map((tab) => ({ ...tab, isRailOnly: true }));

const MoreTab = ({ navigation }) => <MoreScreen destinations={RAIL_ONLY_TABS} navigation={navigation} />;

export const MANAGER_ROUTES = {
  hasSideRail: true,
  tabs: [
    { name: 'Dashboard', path: '', label: 'Dashboard', icon: LayoutDashboard, component: DashboardScreen },
    {
      name: 'Dispatch',
      path: 'dispatch',
      label: 'Dispatch',
      icon: Send,
      component: DispatchScreen,
      Badge: DispatchBadge,
    },
    { name: 'Tickets', path: 'tickets', label: 'Tickets', icon: ClipboardList, component: AllTicketsScreen },
    { name: 'Visits', path: 'visits', label: 'Visits', icon: CalendarDays, component: WeekScreen },
    { name: 'More', path: 'more', label: 'More', icon: Menu, component: MoreTab, isBarOnly: true },
    ...RAIL_ONLY_TABS,
  ],
  screens: [
    { name: 'Ticket', path: 'ticket/:id', component: ManagerTicketScreen },
    { name: 'RelatedTickets', path: 'related-tickets', component: AllTicketsScreen },
    { name: 'Attention', path: 'attention', component: AttentionScreen },
    { name: 'Hospital', path: 'hospital/:id', component: HospitalScreen },
    { name: 'HospitalMachines', path: 'hospital/:hospitalId/machines', component: EquipmentScreen },
    { name: 'HospitalForm', path: 'hospital-form', component: HospitalFormScreen },
    { name: 'MachineForm', path: 'machine-form', component: MachineFormScreen },
    { name: 'MoveMachine', path: 'machine/:id/move', component: MoveMachineScreen },
    { name: 'Models', path: 'models', component: ModelsScreen },
    { name: 'Model', path: 'model/:id', component: ModelScreen },
    { name: 'ModelMachines', path: 'model/:modelId/machines', component: EquipmentScreen },
    { name: 'ModelForm', path: 'model-form', component: ModelFormScreen },
    { name: 'Contract', path: 'contract/:id', component: ContractScreen },
    { name: 'ContractForm', path: 'contract-form', component: ContractFormScreen },
    { name: 'Member', path: 'member/:id', component: MemberScreen },
    { name: 'MemberForm', path: 'member/:id/edit', component: MemberFormScreen },
    { name: 'Invite', path: 'invite', component: InviteScreen },
    { name: 'Import', path: 'import/:kind', component: ImportScreen },
    { name: 'GuideEditor', path: 'guide/:id', component: GuideEditorScreen },
    { name: 'Labels', path: 'labels', component: LabelsScreen },
    ...MACHINE_SCREENS,
    ...SHARED_SCREENS,
  ],
};
