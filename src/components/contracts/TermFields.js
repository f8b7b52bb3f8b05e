import { dateSchema } from '@mendward/domain';
import { useState } from 'react';
import { Columns, DateField, FormField } from '../common';
import { getOneYearTerm } from './contractTerm';

const getDefaultEndDate = (startDate) =>
  dateSchema.safeParse(startDate).success ? getOneYearTerm(startDate).endDate : null;

/** The first and last days. A new contract keeps a term of one year until its last day is edited. */
export const TermFields = ({ form }) => {
  const { id, startDate, endDate } = form.state.values;
  const [hasDefaultTerm, setHasDefaultTerm] = useState(!id && endDate === getDefaultEndDate(startDate));

  const changeStartDate = (date) => {
    if (hasDefaultTerm) form.setFieldValue('endDate', getDefaultEndDate(date));
    form.setFieldValue('startDate', date);
  };
  const changeEndDate = (date) => {
    setHasDefaultTerm(false);
    form.setFieldValue('endDate', date);
  };

  return (
    <Columns
      start={
        <FormField form={form} name="startDate" control={DateField} label="First day" onChange={changeStartDate} />
      }
      end={<FormField form={form} name="endDate" control={DateField} label="Last day" onChange={changeEndDate} />}
    />
  );
};
