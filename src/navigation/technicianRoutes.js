import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Wrench from 'lucide-react-native/icons/wrench';
import { AddendumScreen } from '../screens/technician/AddendumScreen';
import { DeclineScreen } from '../screens/technician/DeclineScreen';
import { FinishVisitScreen } from '../screens/technician/FinishVisitScreen';
import { HoldScreen } from '../screens/technician/HoldScreen';
import { JobScreen } from '../screens/technician/JobScreen';
import { MyJobsScreen } from '../screens/technician/MyJobsScreen';
import { RescheduleScreen } from '../screens/technician/RescheduleScreen';
import { ScheduleScreen } from '../screens/technician/ScheduleScreen';
import { ServiceReportScreen } from '../screens/technician/ServiceReportScreen';
import { PROFILE_TAB, SHARED_SCREENS } from './sharedRoutes';

export const TECHNICIAN_ROUTES = {
  tabs: [
    { name: 'Jobs', path: '', label: 'My Jobs', icon: Wrench, component: MyJobsScreen },
    { name: 'Schedule', path: 'schedule', label: 'Schedule', icon: CalendarDays, component: ScheduleScreen },
    PROFILE_TAB,
  ],
  screens: [
    { name: 'Ticket', path: 'ticket/:id', component: JobScreen },
    { name: 'ServiceReport', path: 'ticket/:id/report', component: ServiceReportScreen },
    { name: 'Hold', path: 'ticket/:id/hold', component: HoldScreen },
    { name: 'Decline', path: 'ticket/:id/decline', component: DeclineScreen },
    { name: 'Addendum', path: 'report/:id/correction', component: AddendumScreen },
    { name: 'FinishVisit', path: 'visit/:id/finish', component: FinishVisitScreen },
    { name: 'Reschedule', path: 'visit/:id/reschedule', component: RescheduleScreen },
    ...SHARED_SCREENS,
  ],
};
