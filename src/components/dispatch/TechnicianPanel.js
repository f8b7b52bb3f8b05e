import { isActiveTechnician } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePeople } from '../../hooks/usePeople';
import { useStyles } from '../../hooks/useTheme';
import { SPACE } from '../../theme/tokens';
import { AppText, LiveList } from '../common';
import { PersonCard } from '../team/PersonCard';
import { formatWorkplace } from '../team/personText';

const compareByWorkload = (first, second) =>
  Number(first.isAway) - Number(second.isAway) ||
  first.jobs.length - second.jobs.length ||
  first.displayName.localeCompare(second.displayName);

/** Every active technician, least busy first, with the hospital that each is out at. */
export const TechnicianPanel = () => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const people = usePeople();

  return (
    <SafeAreaView edges={['top', 'right']} style={styles.panel}>
      <AppText variant="title" role="heading" aria-level={2} style={styles.title}>
        Technicians
      </AppText>
      <LiveList
        source={{ ...people, rows: people.rows.filter(isActiveTechnician).sort(compareByWorkload) }}
        empty="No technician has joined yet."
        emptyIcon={Wrench}
        emptyAction={{ label: 'Invite one', onPress: () => navigation.navigate('Invite', { role: 'technician' }) }}
        renderRow={(person) => (
          <PersonCard person={person} detail={person.currentJob?.hospital.name ?? formatWorkplace(person)} />
        )}
      />
    </SafeAreaView>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: { width: 260, borderLeftWidth: 1, borderLeftColor: colors.border, backgroundColor: colors.background },
    title: { flexShrink: 0, padding: SPACE.md, paddingTop: SPACE.lg + SPACE.xs },
  });
