import { useStore } from '@tanstack/react-form';
import { StyleSheet } from 'react-native';
import { ChoiceField, DateField, FormField, Row, Stack } from '../common';

/** Edits `fromDate` and `toDate` of `form`. A preset shows as selected while the dates are its own. */
export const PeriodFields = ({ form, presets }) => {
  const { fromDate, toDate } = useStore(form.store, (state) => state.values);
  const applyPreset = (preset) => {
    form.setFieldValue('fromDate', preset.fromDate);
    form.setFieldValue('toDate', preset.toDate);
  };

  return (
    <Stack>
      <ChoiceField
        label="Period"
        options={presets.map((preset) => ({ label: preset.label, value: preset }))}
        value={presets.find((preset) => preset.fromDate === fromDate && preset.toDate === toDate)}
        onChange={applyPreset}
      />
      <Row isWrapping style={styles.dates}>
        <Stack style={styles.date}>
          <FormField form={form} name="fromDate" control={DateField} label="First day" />
        </Stack>
        <Stack style={styles.date}>
          <FormField form={form} name="toDate" control={DateField} label="Last day" />
        </Stack>
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({ dates: { alignItems: 'flex-start' }, date: { flexGrow: 1, flexBasis: 170 } });
