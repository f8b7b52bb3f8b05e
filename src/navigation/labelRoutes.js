import { LabelsScreen } from '../screens/manager/LabelsScreen';
import { LabelScreen } from '../screens/shared/LabelScreen';
import { ScanScreen } from '../screens/staff/ScanScreen';

const LABEL_SCREEN = { name: 'Label', path: 'label/:code', component: LabelScreen };

export const STAFF_LABEL_SCREENS = [{ name: 'Scan', path: 'scan', component: ScanScreen }, LABEL_SCREEN];
export const MANAGER_LABEL_SCREENS = [{ name: 'Labels', path: 'labels', component: LabelsScreen }, LABEL_SCREEN];
