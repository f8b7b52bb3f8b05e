import { useMemo } from 'react';
import { useRows } from '../../hooks/useRows';
import { HospitalField } from '../hospitals/HospitalField';
import { HOSPITAL_PRESENTER } from '../hospitals/hospitalPresenter';

const ALL_HOSPITALS = { id: '*', name: 'All hospitals' };
const PRESENTER = {
  // The picker sorts by these fields, so the row that has none comes first.
  getSearchFields: (row) => (row === ALL_HOSPITALS ? [] : HOSPITAL_PRESENTER.getSearchFields(row)),
  getCardProps: ({ name, address }) => ({ title: name, detail: address }),
};

/** Selects a hospital's id, or null for all hospitals. */
export const ReportHospitalField = ({ value, onChange, error }) => {
  const source = useRows('hospitals');
  const rows = useMemo(() => [ALL_HOSPITALS, ...source.rows], [source.rows]);
  return (
    <HospitalField
      hint="For a customer, choose only their hospital."
      source={{ ...source, rows }}
      presenter={PRESENTER}
      value={value ?? ALL_HOSPITALS.id}
      onChange={(id) => onChange(id === ALL_HOSPITALS.id ? null : id)}
      error={error}
    />
  );
};
