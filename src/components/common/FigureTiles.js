import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { joinDetails } from '../../utils/format';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Layout';

/** A row of figures, each `{ label, value, note?, tone?, onPress }`. */
export const FigureTiles = ({ tiles }) => (
  <Row isWrapping style={styles.row}>
    {tiles.map(({ label, value, note, tone = 'text', onPress }) => (
      <Card
        key={label}
        gap="none"
        onPress={onPress}
        aria-label={joinDetails(`${label}: ${value}`, note)}
        style={styles.tile}
      >
        <AppText variant="display" tone={value === 0 ? 'textQuiet' : tone}>
          {value}
        </AppText>
        <AppText variant="caption" tone="textSecondary" isCentered>
          {label}
        </AppText>
        {note && (
          <AppText variant="caption" tone="textQuiet" isCentered>
            {note}
          </AppText>
        )}
      </Card>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: 88, alignItems: 'center', paddingHorizontal: SPACE.xs },
});
