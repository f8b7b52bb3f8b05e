import { StyleSheet, View } from 'react-native';
import { DateInput } from './DateInput';
import { FieldFrame } from './FieldFrame';
import { Row } from './Layout';

/** Edits `{ date, time }`. */
export const DateTimeField = ({ value, onChange, ...frameProps }) => (
  <FieldFrame {...frameProps}>
    <Row isWrapping>
      {['date', 'time'].map((mode) => (
        <View key={mode} style={styles.input}>
          <DateInput
            label={`${frameProps.label} ${mode}`}
            mode={mode}
            value={value[mode]}
            isInvalid={Boolean(frameProps.error)}
            onChange={(part) => onChange({ ...value, [mode]: part })}
          />
        </View>
      ))}
    </Row>
  </FieldFrame>
);

const styles = StyleSheet.create({ input: { flexGrow: 1, flexBasis: 160 } });
