import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row, Stack } from './Layout';

/** Shows `items`, an object of values by label. Empty values are left out. */
export const DetailList = ({ items }) => {
  const entries = Object.entries(items).filter(([, value]) => value);
  if (entries.length === 0) return null;

  return (
    <Stack gap="sm">
      {entries.map(([label, value]) => (
        <Row key={label} gap="md" style={styles.row}>
          <AppText variant="detail" tone="textQuiet" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" style={styles.value} selectable>
            {value}
          </AppText>
        </Row>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, label: { flex: 2 }, value: { flex: 3 } });
