import { FormField, ListField } from '../common';

export const PartsField = ({ form }) => (
  <ListField
    form={form}
    name="parts"
    label="Parts used"
    itemLabel="part"
    newItem={{ name: '', qty: '1' }}
    renderItem={(itemName) => (
      <>
        <FormField form={form} name={`${itemName}.name`} label="Part name" />
        <FormField form={form} name={`${itemName}.qty`} label="Quantity" kind="integer" />
      </>
    )}
  />
);
