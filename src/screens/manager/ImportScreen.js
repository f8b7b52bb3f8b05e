import { ImportWizard } from '../../components/imports/ImportWizard';

export const ImportScreen = ({ route }) => {
  const kind = route.params?.kind === 'machines' ? 'machines' : 'hospitals';
  return <ImportWizard key={kind} kind={kind} />;
};
