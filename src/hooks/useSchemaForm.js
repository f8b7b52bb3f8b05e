import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { UserError } from '../utils/errors';

const pendingTasksByForm = new WeakMap();

/** Makes the form's `submit` wait for `task`, such as a video that is still being compressed. */
export const runFormTask = (form, task) => {
  const pendingTask = task().finally(() => pendingTasksByForm.delete(form));
  pendingTasksByForm.set(form, pendingTask);
  return pendingTask;
};

const getFieldName = (path) => path.join('.').replace(/\.(\d+)/g, '[$1]');

const getFieldErrors = (issues) => {
  const fields = {};
  for (const { path, message } of issues) fields[getFieldName(path)] ??= message;
  return { fields };
};

/**
 * A form validated by a domain schema, or by the one that `getSchema(values)` chooses. `toInput` turns the fields'
 * values into the schema's input. `submit` rejects with the first validation message, so that the button shows it
 * even when its field is scrolled out of view.
 */
export const useSchemaForm = ({
  schema,
  getSchema = () => schema,
  defaultValues,
  toInput = (values) => values,
  onSubmit,
  onChange,
}) => {
  // A form follows new default values until it is touched, so they are fixed at mount.
  const [initialValues] = useState(defaultValues);
  const parseValues = (values) => getSchema(values).safeParse(toInput(values));

  const form = useForm({
    defaultValues: initialValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => {
        const { error } = parseValues(value);
        return error && getFieldErrors(error.issues);
      },
    },
    listeners: { onChange: ({ formApi }) => onChange?.(formApi.state.values) },
  });

  const submit = async () => {
    await pendingTasksByForm.get(form);
    await form.handleSubmit();
    const { data, error } = parseValues(form.state.values);
    if (error) throw new UserError(error.issues[0].message);
    await onSubmit(data, form.state.values);
  };
  return { form, submit };
};
