import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pause from 'lucide-react-native/icons/pause';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Undo from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useRowsById } from '../../hooks/useRows';
import { formatCalendarDate, formatDay, joinDetails } from '../../utils/format';
import { RowCard } from '../common';

const KINDS = {
  unacceptedCritical: { title: 'Critical, not accepted', icon: Siren, tone: 'danger', routeName: 'Ticket' },
  harm: { title: 'Possible patient harm', icon: HeartPulse, tone: 'danger', routeName: 'Ticket' },
  handedBack: { title: 'Job handed back', icon: Undo, tone: 'warning', routeName: 'Ticket' },
  technicianLeft: { title: 'Its technician has left', icon: UserX, tone: 'warning', routeName: 'Ticket' },
  aboutToBreach: { title: 'Due within the hour', icon: Clock, tone: 'warning', routeName: 'Ticket' },
  longHold: { title: 'On hold over 3 days', icon: Pause, tone: 'warning', routeName: 'Ticket' },
  missedVisit: { title: 'Missed visit', icon: CalendarX, tone: 'warning', routeName: 'Visit' },
  rescheduleRequest: { title: 'Reschedule request', icon: CalendarClock, routeName: 'Visit' },
  provisionalMachine: { title: 'Machine to complete', icon: Stethoscope, routeName: 'MachineForm' },
  lateReport: { title: 'Report after a handover', icon: ClipboardCheck, routeName: 'Ticket' },
  contractEnding: { title: 'Contract about to end', icon: FileText, routeName: 'Contract' },
};

/** One item of "Needs attention". It opens the screen where the item is dealt with. */
export const AttentionCard = ({ item: { kind, row } }) => {
  const navigation = useNavigation();
  const hospital = useRowsById('hospitals').get(row.hospitalId);
  const { title, icon, tone, routeName } = KINDS[kind];
  const subject = row.machine?.name ?? row.name ?? row.technician?.name;
  const dateText = row.plannedStart ? formatDay(row.plannedStart) : row.endDate && formatCalendarDate(row.endDate);
  return (
    <RowCard
      icon={icon}
      iconTone={tone}
      title={title}
      detail={joinDetails(dateText, subject, hospital?.name)}
      onPress={() => navigation.navigate(routeName, { id: row.id })}
    />
  );
};
