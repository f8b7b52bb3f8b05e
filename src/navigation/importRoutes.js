import { ImportScreen } from '../screens/manager/ImportScreen';

export const IMPORT_SCREENS = [{ name: 'Import', path: 'import/:kind', component: ImportScreen }];
