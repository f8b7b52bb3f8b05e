import { isManager, ROLE_LABELS } from '@mendward/domain';
import { useFieldValue } from '../../hooks/useCommandForm';
import { useMember } from '../../hooks/useSession';
import { ChoiceField, FormField, toOptions } from '../common';
import { HospitalFormField } from '../hospitals/HospitalFormField';
import { RegionsField } from './RegionsField';

const ROLE_HINTS = {
  staff: 'Reports faults and follows them, at one hospital only.',
  technician: 'Takes jobs and files service reports.',
  manager: 'Dispatches, and sees and edits every hospital.',
  admin: 'A manager who can also add and change managers and admins.',
};

/** The role, and the hospital or regions that go with it. */
export const AccessFields = ({ form }) => {
  const isAdmin = useMember().role === 'admin';
  const role = useFieldValue(form, 'role');
  const roleOptions = toOptions(ROLE_LABELS).filter(({ value }) => isAdmin || !isManager({ role: value }));

  return (
    <>
      <FormField
        form={form}
        name="role"
        control={ChoiceField}
        label="Role"
        hint={ROLE_HINTS[role]}
        options={roleOptions}
      />
      {role === 'staff' && <HospitalFormField form={form} />}
      {role === 'technician' && <FormField form={form} name="regionNames" control={RegionsField} />}
    </>
  );
};
