import { Columns, SourceState, Stack } from '../../components/common';
import { AttentionSection } from '../../components/dashboard/AttentionSection';
import { LiveTiles, OpenTicketsHero } from '../../components/dashboard/LiveFigures';
import { PeriodFigures } from '../../components/dashboard/PeriodFigures';
import { SetupSteps } from '../../components/dashboard/SetupSteps';
import { HomePage } from '../../components/notifications/HomePage';
import { useDashboard } from '../../hooks/useDashboard';
import { useIsWide } from '../../hooks/useTheme';

export const DashboardScreen = () => {
  const dashboard = useDashboard();
  const isWide = useIsWide();
  const { tickets } = dashboard;
  const hero = <OpenTicketsHero dashboard={dashboard} />;

  // The standing queries include the latest tickets of any status, so none means that there has never been one.
  if (!tickets.isLoading && tickets.rows.length === 0) {
    return (
      <HomePage>
        {hero}
        <SetupSteps />
      </HomePage>
    );
  }

  const currentState = (
    <>
      <Stack gap="sm">
        {hero}
        <LiveTiles dashboard={dashboard} />
      </Stack>
      <AttentionSection maxCount={isWide ? 8 : 3} />
    </>
  );
  return (
    <HomePage isWide>
      {tickets.isLoading ? (
        <SourceState source={tickets} />
      ) : (
        <Columns start={currentState} end={<PeriodFigures dashboard={dashboard} />} />
      )}
    </HomePage>
  );
};
