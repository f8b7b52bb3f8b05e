import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { ValidationError } from '../utils/errors';
import { scrollToField } from './useFieldScroll';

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
 * values into the schema's input. On invalid input, `submit` scrolls to the first invalid field and rejects with its
 * message, which the button shows.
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

  const subscribeToFix = (message, listener) => {
    const hasIssue = () => parseValues(form.state.values).error?.issues.some((issue) => issue.message === message);
    const subscription = form.store.subscribe(() => {
      if (!hasIssue()) listener();
    });
    return () => subscription.unsubscribe();
  };

  const submit = async () => {
    await pendingTasksByForm.get(form);
    await form.handleSubmit();
    const { data, error } = parseValues(form.state.values);
    if (error) {
      const [{ path, message }] = error.issues;
      scrollToField(form, getFieldName(path));
      throw new ValidationError(message, (listener) => subscribeToFix(message, listener));
    }
    await onSubmit(data, form.state.values);
  };
  return { form, submit };
};
