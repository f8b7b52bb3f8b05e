import { Columns, SourceState, Stack } from '../../components/common';
import { AttentionSection } from '../../components/dashboard/AttentionSection';
import { LiveTiles, OpenTicketsHero } from '../../components/dashboard/LiveFigures';
import { PeriodFigures } from '../../components/dashboard/PeriodFigures';
import { SetupSteps } from '../../components/dashboard/SetupSteps';
import { HomePage } from '../../components/notifications/HomePage';
import { useDashboard } from '../../hooks/useDashboard';
import { useIsWide } from '../../hooks/useTheme';

const DashboardContent = () => {
  const dashboard = useDashboard();
  const isWide = useIsWide();
  if (dashboard.tickets.isLoading) return <SourceState source={dashboard.tickets} />;

  const hero = <OpenTicketsHero dashboard={dashboard} />;
  // The standing queries include the latest tickets of any status, so none means that there has never been one.
  if (dashboard.tickets.rows.length === 0)
    return (
      <>
        {hero}
        <SetupSteps />
      </>
    );

  const present = (
    <>
      <Stack gap="sm">
        {hero}
        <LiveTiles dashboard={dashboard} />
      </Stack>
      <AttentionSection maxCount={isWide ? 8 : 3} />
    </>
  );
  return <Columns start={present} end={<PeriodFigures dashboard={dashboard} />} />;
};

export const DashboardScreen = () => (
  <HomePage isWide>
    <DashboardContent />
  </HomePage>
);
