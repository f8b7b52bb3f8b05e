import ChartColumn from 'lucide-react-native/icons/chart-column';
import { ReportsScreen } from '../screens/shared/ReportsScreen';

export const REPORT_TABS = [
  { name: 'Reports', path: 'reports', label: 'Reports', icon: ChartColumn, component: ReportsScreen },
];
