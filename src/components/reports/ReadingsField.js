import { StyleSheet } from 'react-native';
import { ChoiceField, FormField, ListField, Row, Stack } from '../common';

const RESULT_OPTIONS = [
  { value: true, label: 'Pass' },
  { value: false, label: 'Fail' },
];

export const ReadingsField = ({ form }) => (
  <ListField
    form={form}
    name="readings"
    label="Test readings"
    itemLabel="reading"
    newItem={{ name: '', value: '', unit: '', isPass: null }}
    renderItem={(itemName) => (
      <>
        <FormField form={form} name={`${itemName}.name`} label="Test" placeholder="Earth leakage" />
        <Row style={styles.row}>
          <Stack isFlexible>
            <FormField form={form} name={`${itemName}.value`} label="Value" keyboardType="numbers-and-punctuation" />
          </Stack>
          <Stack isFlexible>
            <FormField form={form} name={`${itemName}.unit`} label="Unit" autoCapitalize="none" autoCorrect={false} />
          </Stack>
        </Row>
        <FormField
          form={form}
          name={`${itemName}.isPass`}
          control={ChoiceField}
          label="Within limits?"
          options={RESULT_OPTIONS}
        />
      </>
    )}
  />
);

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
