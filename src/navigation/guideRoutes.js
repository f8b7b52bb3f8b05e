import { GuideEditorScreen } from '../screens/manager/GuideEditorScreen';
import { SelfDiagnosisScreen } from '../screens/staff/SelfDiagnosisScreen';

export const STAFF_GUIDE_SCREENS = [
  { name: 'SelfDiagnosis', path: 'troubleshoot/:id', component: SelfDiagnosisScreen },
];
export const MANAGER_GUIDE_SCREENS = [{ name: 'GuideEditor', path: 'guide/:id', component: GuideEditorScreen }];
