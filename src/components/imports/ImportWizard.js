import { matchColumns } from '@mendward/domain';
import { useState } from 'react';
import { useImportData } from '../../hooks/useImportData';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';

/** The three steps of an import: choose a file, match its columns, then preview and send. */
export const ImportWizard = ({ kind }) => {
  const importData = useImportData(kind);
  const [file, setFile] = useState(null);
  const [selection, setSelection] = useState(null);
  const [plan, setPlan] = useState(null);

  const selectTable = (table) =>
    setSelection({ table, mapping: matchColumns(kind, table), dateOrder: null, hospitalId: null });

  const chooseFile = async () => {
    const pickedFile = await importData.pickFile();
    if (!pickedFile) return;
    selectTable(pickedFile.tables[0]);
    setFile(pickedFile);
  };

  if (!file) return <FileStep kind={kind} importData={importData} onChooseFile={chooseFile} />;
  if (plan) return <PreviewStep kind={kind} fileName={file.name} plan={plan} onEditColumns={() => setPlan(null)} />;
  return (
    <ColumnsStep
      kind={kind}
      file={file}
      selection={selection}
      onChange={(changes) => setSelection({ ...selection, ...changes })}
      onSelectTable={selectTable}
      onClearFile={() => setFile(null)}
      createPlanTask={importData.createPlanTask}
      onPreview={setPlan}
    />
  );
};
