import { DASHBOARD_DAY_COUNT, formatCount } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { formatHours, formatPercent, joinDetails } from '../../utils/format';
import { FigureTiles, Section, SourceState } from '../common';
import { HospitalBars } from './HospitalBars';
import { TrendChart } from './TrendChart';

const TITLE = `Last ${DASHBOARD_DAY_COUNT} days`;

export const PeriodFigures = ({ dashboard }) => {
  const { figures, days, sla, meanResolutionHours, closedCount, overdueCount, hospitals } = dashboard;
  const navigation = useNavigation();
  if (figures.isLoading)
    return (
      <Section title={TITLE}>
        <SourceState source={figures} />
      </Section>
    );

  const from = days[0].date;
  const showTickets = (choices) => navigation.navigate('Tickets', choices);
  const showResolved = (choices) => showTickets({ dateOf: 'resolved', from, ...choices });
  const tiles = [
    {
      label: 'Average resolution',
      value: formatHours(meanResolutionHours),
      note: formatCount(closedCount, 'closed ticket'),
      onPress: () => showResolved({ status: 'closed' }),
    },
    {
      label: 'SLA met',
      value: formatPercent(sla.metCount, sla.ticketCount),
      note: joinDetails(
        `${sla.metCount} of ${sla.ticketCount}`,
        overdueCount > 0 && `${overdueCount} still overdue`,
        sla.loweredCount > 0 && `${sla.loweredCount} lowered`,
      ),
      onPress: () => showResolved(),
    },
  ];

  return (
    <>
      <Section title={TITLE}>
        <FigureTiles tiles={tiles} />
        <TrendChart days={days} onShowOpened={() => showTickets({ from })} onShowResolved={() => showResolved()} />
      </Section>
      <HospitalBars
        hospitals={hospitals}
        onShowOpen={(hospitalId) => showTickets({ hospitalId, status: 'unfinished' })}
        onShowClosed={(hospitalId) => showResolved({ hospitalId, status: 'closed' })}
      />
    </>
  );
};
