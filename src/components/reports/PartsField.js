import { StyleSheet, View } from 'react-native';
import { FormField, ListField, Row } from '../common';

export const PartsField = ({ form }) => (
  <ListField
    form={form}
    name="parts"
    label="Parts used"
    itemLabel="part"
    newItem={{ name: '', qty: '1' }}
    renderItem={(itemName) => (
      <Row style={styles.row}>
        <View style={styles.name}>
          <FormField form={form} name={`${itemName}.name`} label="Part name" />
        </View>
        <View style={styles.quantity}>
          <FormField form={form} name={`${itemName}.qty`} label="Quantity" kind="integer" />
        </View>
      </Row>
    )}
  />
);

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, name: { flex: 5 }, quantity: { flex: 2 } });
