import { getModelName } from '@mendward/domain';
import Boxes from 'lucide-react-native/icons/boxes';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import QrCode from 'lucide-react-native/icons/qr-code';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useMemo } from 'react';
import { DirectoryPage } from '../../components/directory/DirectoryPage';
import { getMachineListProps } from '../../components/directory/machineList';
import { MACHINE_FILTERS } from '../../components/machines/machineFilters';
import { useHospitalRows, useRowsById } from '../../hooks/useRows';
import { useUncoveredFilter } from '../../hooks/useUncoveredFilter';

/** Lists all machines, or those of the route's `hospitalId` or `modelId`. */
export const EquipmentScreen = ({ navigation: { navigate }, route }) => {
  const { hospitalId, modelId } = route.params ?? {};
  const hospitalsById = useRowsById('hospitals');
  const model = useRowsById('machineModels').get(modelId);
  const machines = useHospitalRows('machines', hospitalId);
  const rows = useMemo(
    () => (modelId ? machines.rows.filter((machine) => machine.modelId === modelId) : machines.rows),
    [machines.rows, modelId],
  );

  const tools = [
    { icon: Boxes, label: 'Models', onPress: () => navigate('Models') },
    { icon: QrCode, label: 'Labels', onPress: () => navigate('Labels', { hospitalId }) },
    { icon: FileSpreadsheet, label: 'Import or export', onPress: () => navigate('Import', { kind: 'machines' }) },
  ];

  return (
    <DirectoryPage
      title="Equipment"
      eyebrow={model ? getModelName(model) : hospitalsById.get(hospitalId)?.name}
      rowNoun="machine"
      onAdd={() => navigate('MachineForm', { hospitalId, modelId })}
      tools={!modelId && tools}
      source={{ ...machines, rows }}
      filters={[...MACHINE_FILTERS, useUncoveredFilter()]}
      empty="Add the machines that you service, or import them from a spreadsheet."
      emptyIcon={Stethoscope}
      {...getMachineListProps(hospitalsById)}
    />
  );
};
