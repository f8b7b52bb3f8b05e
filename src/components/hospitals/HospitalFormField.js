import Plus from 'lucide-react-native/icons/plus';
import { useAddRowForField } from '../../hooks/useAddedRow';
import { FormField } from '../common';
import { HospitalField } from './HospitalField';

/** The `hospitalId` field of `form`. Its picker can add a hospital that is missing. */
export const HospitalFormField = ({ form, ...fieldProps }) => (
  <FormField
    form={form}
    name="hospitalId"
    control={HospitalField}
    empty="There is no hospital to choose yet."
    action={{ label: 'Add a hospital', icon: Plus, onPress: useAddRowForField(form, 'hospitalId', 'HospitalForm') }}
    {...fieldProps}
  />
);
