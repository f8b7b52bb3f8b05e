import { Columns, SourceState } from '../../components/common';
import { AttentionSection } from '../../components/dashboard/AttentionSection';
import { LiveTiles, OpenTicketsHero } from '../../components/dashboard/LiveFigures';
import { PeriodFigures } from '../../components/dashboard/PeriodFigures';
import { SetupSteps } from '../../components/dashboard/SetupSteps';
import { HomePage } from '../../components/notifications/HomePage';
import { useDashboard } from '../../hooks/useDashboard';
import { useIsWide } from '../../hooks/useTheme';

export const DashboardScreen = () => {
  const dashboard = useDashboard();
  const actions = (
    <>
      <OpenTicketsHero dashboard={dashboard} />
      <SetupSteps />
      <AttentionSection maxCount={useIsWide() ? 8 : 3} />
    </>
  );
  const figures = (
    <>
      <LiveTiles dashboard={dashboard} />
      <PeriodFigures dashboard={dashboard} />
    </>
  );

  return (
    <HomePage isWide>
      {dashboard.tickets.isLoading ? (
        <SourceState source={dashboard.tickets} />
      ) : (
        <Columns start={actions} end={figures} />
      )}
    </HomePage>
  );
};
