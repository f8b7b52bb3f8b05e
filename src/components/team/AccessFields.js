import { isManager, ROLE_LABELS } from '@mendward/domain';
import { useFieldValue } from '../../hooks/useCommandForm';
import { useMember } from '../../hooks/useSession';
import { ChoiceField, FormField, toOptions } from '../common';
import { HospitalField } from '../hospitals/HospitalField';
import { RegionsField } from './RegionsField';

/** The role, and the hospital or regions that go with it. */
export const AccessFields = ({ form }) => {
  const isAdmin = useMember().role === 'admin';
  const role = useFieldValue(form, 'role');
  const roleOptions = toOptions(ROLE_LABELS).filter(({ value }) => isAdmin || !isManager({ role: value }));

  return (
    <>
      <FormField form={form} name="role" control={ChoiceField} label="Role" options={roleOptions} />
      {role === 'staff' && (
        <FormField form={form} name="hospitalId" control={HospitalField} hint="They see this hospital only." />
      )}
      {role === 'technician' && <FormField form={form} name="regionNames" control={RegionsField} />}
    </>
  );
};
