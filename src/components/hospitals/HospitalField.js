import { useRows } from '../../hooks/useRows';
import { SelectField } from '../common';
import { HOSPITAL_PRESENTER } from './hospitalPresenter';

export const HospitalField = (fieldProps) => (
  <SelectField
    label="Hospital"
    placeholder="Choose a hospital"
    empty="There is no hospital yet. You can add one under Hospitals."
    source={useRows('hospitals')}
    presenter={HOSPITAL_PRESENTER}
    {...fieldProps}
  />
);
