import { View } from 'react-native';
import { useFieldScroll } from '../../hooks/useFieldScroll';
import { TextField } from './TextField';

/** Binds a control that takes `value`, `onChange` and `error` to the field `name` of `form`. */
export const FormField = ({ form, name, control: Control = TextField, ...controlProps }) => (
  <View ref={useFieldScroll(form, name)}>
    <form.Field name={name}>
      {(field) => (
        <Control
          value={field.state.value}
          onChange={field.handleChange}
          error={field.state.meta.errors[0]}
          {...controlProps}
        />
      )}
    </form.Field>
  </View>
);
