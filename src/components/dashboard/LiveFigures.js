import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import { useOrganization } from '../../hooks/useRows';
import { FigureTiles, Hero } from '../common';

const useDispatchLink = () => {
  const navigation = useNavigation();
  return (filter) => () => navigation.navigate('Dispatch', { filter });
};

export const OpenTicketsHero = ({ dashboard }) => {
  const linkTo = useDispatchLink();
  return (
    <Hero
      eyebrow={useOrganization()?.name}
      value={dashboard.openCount}
      label={dashboard.openCount === 1 ? 'open ticket' : 'open tickets'}
      onPress={linkTo('open')}
      chips={[
        {
          label: `${dashboard.unassignedCount} unassigned`,
          icon: Send,
          tone: 'warning',
          onPress: linkTo('unassigned'),
        },
        { label: `${dashboard.overdueCount} overdue`, icon: Clock, tone: 'danger', onPress: linkTo('overdue') },
      ]}
    />
  );
};

export const LiveTiles = ({ dashboard }) => {
  const navigation = useNavigation();
  const linkTo = useDispatchLink();
  return (
    <FigureTiles
      tiles={[
        {
          label: 'Active technicians',
          value: dashboard.activeTechnicianCount,
          tone: 'primary',
          onPress: () => navigation.navigate('Team', { filter: 'out' }),
        },
        { label: 'Machines down', value: dashboard.machineDownCount, tone: 'danger', onPress: linkTo('down') },
      ]}
    />
  );
};
