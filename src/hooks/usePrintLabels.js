import { MAX_LABEL_COUNT } from '@mendward/domain';
import { renderLabelSheet } from '../services/labelSheet';
import { sharePdf } from '../services/printService';
import { UserError } from '../utils/errors';
import { useOrganization, useRowsById } from './useRows';

/** Returns `printLabels(machines)`, which shares a PDF with one label per machine. */
export const usePrintLabels = () => {
  const organization = useOrganization();
  const hospitalsById = useRowsById('hospitals');

  return async (machines) => {
    if (machines.length === 0) throw new UserError('Choose at least one machine.');
    if (machines.length > MAX_LABEL_COUNT) throw new UserError(`Print at most ${MAX_LABEL_COUNT} labels at a time.`);
    const html = await renderLabelSheet({ machines, hospitalsById, organization });
    await sharePdf({ html, fileName: 'machine-labels.pdf' });
  };
};
