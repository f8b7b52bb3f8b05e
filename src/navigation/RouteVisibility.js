import { useNavigationState } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

/** Hides a route that is not its navigator's active one. A browser keeps it in the page, within the keyboard's reach. */
export const RouteVisibility = ({ route, children }) => {
  const isActive = useNavigationState((state) => state.routes[state.index].key === route.key);
  return <View style={[styles.screen, !isActive && styles.inactive]}>{children}</View>;
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  inactive: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
