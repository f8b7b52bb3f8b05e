import { formatCount } from '@mendward/domain';
import { useState } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useRowsById } from '../../hooks/useRows';
import { useTheme } from '../../hooks/useTheme';
import { SPACE } from '../../theme/tokens';
import { formatHours, joinDetails } from '../../utils/format';
import { AppText, Button, Card, FilterChips, Section, Touchable } from '../common';

const BAR_HEIGHT = 8;
const PAGE_SIZE = 6;
const MEASURES = [
  { value: 'openCount', label: 'Most open' },
  { value: 'meanResolutionHours', label: 'Slowest' },
];

const Bar = ({ share }) => {
  const { colors } = useTheme();
  const barProps = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Svg width="100%" height={BAR_HEIGHT} aria-hidden>
      <Rect {...barProps} width="100%" fill={colors.border} />
      <Rect {...barProps} width={`${share * 100}%`} fill={colors.primary} />
    </Svg>
  );
};

/** Hospitals ranked by open tickets or by mean hours to resolve. Each row states both. */
export const HospitalBars = ({ hospitals, onShowOpen, onShowClosed }) => {
  const hospitalsById = useRowsById('hospitals');
  const [measure, setMeasure] = useState('openCount');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (hospitals.length === 0) return null;

  const ranked = [...hospitals].sort((first, second) => second[measure] - first[measure]);
  const maxValue = ranked[0][measure] || 1;
  const showTickets = measure === 'openCount' ? onShowOpen : onShowClosed;

  return (
    <Section title="By hospital">
      <Card gap="md">
        <FilterChips label="Rank by" options={MEASURES} value={measure} onChange={setMeasure} />
        {ranked.slice(0, shownCount).map((hospital) => (
          <Touchable key={hospital.id} onPress={() => showTickets(hospital.id)} style={{ gap: SPACE.xs }}>
            <AppText variant="label">{hospitalsById.get(hospital.id)?.name}</AppText>
            <Bar share={hospital[measure] / maxValue} />
            <AppText variant="caption" tone="textSecondary">
              {joinDetails(
                `${hospital.openCount} open`,
                hospital.closedCount > 0 &&
                  `${formatHours(hospital.meanResolutionHours)} to resolve, over ${formatCount(hospital.closedCount, 'closed ticket')}`,
              )}
            </AppText>
          </Touchable>
        ))}
        {ranked.length > shownCount && (
          <Button variant="link" label="Show more" onPress={() => setShownCount(shownCount + 2 * PAGE_SIZE)} />
        )}
      </Card>
    </Section>
  );
};
