import { useRows } from './useRows';

/** Returns the id of the company's hospital if it has exactly one, or else null. */
export const useOnlyHospitalId = () => {
  const { rows } = useRows('hospitals');
  return rows.length === 1 ? rows[0].id : null;
};
