import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandMark } from '../components/auth/BrandMark';
import { AppIcon, AppText, Row, Stack, Touchable } from '../components/common';
import { useStyles } from '../hooks/useTheme';
import { RADIUS, SPACE } from '../theme/tokens';

const RailTab = ({ tab: { label, icon, Badge, startsGroup }, isActive, onPress }) => {
  const styles = useStyles(createStyles);
  const tone = isActive ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem, startsGroup && styles.groupStart]}
    >
      <AppIcon icon={icon} tone={tone} />
      <AppText variant={isActive ? 'heading' : 'body'} tone={tone} style={styles.fill}>
        {label}
      </AppText>
      {Badge && <Badge />}
    </Touchable>
  );
};

// A reloaded or linked screen opens over the first tab, which says nothing about where that screen belongs.
const getActiveTabName = ([firstTab], { routes }) => {
  const name = getFocusedRouteNameFromRoute(routes[0]) ?? firstTab.name;
  return name === firstTab.name && routes.length > 1 ? null : name;
};

const SideRail = ({ tabs, state, navigation }) => {
  const styles = useStyles(createStyles);
  const activeName = getActiveTabName(tabs, state);

  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.rail}>
      <ScrollView contentContainerStyle={styles.railContent}>
        <Row style={styles.brand}>
          <BrandMark size={36} />
          <AppText variant="title">Mendward</AppText>
        </Row>
        <Stack gap="xs" role="tablist" aria-orientation="vertical">
          {tabs.map((tab) => (
            <RailTab
              key={tab.name}
              tab={tab}
              isActive={tab.name === activeName}
              onPress={() => navigation.popTo('Tabs', { screen: tab.name })}
            />
          ))}
        </Stack>
      </ScrollView>
    </SafeAreaView>
  );
};

/**
 * Puts the rail beside the whole stack, so that it stays in view on detail screens. A tab may have a `Badge`
 * component, and `startsGroup` to set it apart from the tabs above.
 */
export const SideRailLayout = ({ hasRail, children, ...railProps }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.layout}>
      {hasRail && <SideRail {...railProps} />}
      <View role="main" style={styles.fill}>
        {children}
      </View>
    </View>
  );
};

const createStyles = ({ colors, tints }) =>
  StyleSheet.create({
    layout: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
    fill: { flex: 1 },
    rail: { width: 220, borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.surface },
    railContent: { gap: SPACE.md, padding: SPACE.md },
    brand: { padding: SPACE.sm },
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.control,
    },
    groupStart: { marginTop: SPACE.md },
    activeItem: { backgroundColor: tints.primary },
  });
