import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandMark } from '../components/auth/BrandMark';
import { AppIcon, AppText, Row, Stack, Touchable } from '../components/common';
import { useStyles } from '../hooks/useTheme';
import { RADIUS, SPACE } from '../theme/tokens';

const SideRail = ({ tabs, state, navigation }) => {
  const styles = useStyles(createStyles);
  const activeName = getFocusedRouteNameFromRoute(state.routes[0]) ?? tabs[0].name;

  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.rail}>
      <ScrollView contentContainerStyle={styles.railContent}>
        <Row style={styles.brand}>
          <BrandMark size={36} />
          <AppText variant="title">Mendward</AppText>
        </Row>
        <Stack gap="xs" role="tablist" aria-orientation="vertical">
          {tabs.map(({ name, label, icon }) => {
            const isActive = name === activeName;
            const tone = isActive ? 'primary' : 'textSecondary';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isActive}
                onPress={() => navigation.popTo('Tabs', { screen: name })}
                style={[styles.item, isActive && styles.activeItem]}
              >
                <AppIcon icon={icon} tone={tone} />
                <AppText variant={isActive ? 'heading' : 'body'} tone={tone}>
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </Stack>
      </ScrollView>
    </SafeAreaView>
  );
};

/** Puts the rail beside the whole stack, so that it stays in view on detail screens. */
export const SideRailLayout = ({ hasRail, children, ...railProps }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.layout}>
      {hasRail && <SideRail {...railProps} />}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
};

const createStyles = ({ colors, tints }) =>
  StyleSheet.create({
    layout: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
    main: { flex: 1 },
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
    activeItem: { backgroundColor: tints.primary },
  });
