import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { AlertBanner } from '../components/notifications/AlertBanner';
import { useIsWide, useTheme } from '../hooks/useTheme';
import { createLinking } from './linking';
import { RoleTabs } from './RoleTabs';
import { SideRailLayout } from './SideRailLayout';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = { formatter: () => 'Mendward' };

const getRouteId = ({ params }) => params?.id;

/**
 * One role's tabs, under a stack of its other screens.
 * @param {{ tabs: object[], screens: object[], hasSideRail?: boolean }} routes Each route has `name`, `path` and
 *   `component`. A tab also has `label` and `icon`; `isRailOnly` or `isBarOnly` limits where it is listed.
 */
export const RoleNavigator = ({ routes }) => {
  const { colors, isDark } = useTheme();
  const hasRail = useIsWide() && Boolean(routes.hasSideRail);
  const linking = useMemo(() => createLinking(routes), [routes]);
  const theme = { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } };
  const listedTabs = routes.tabs.filter((tab) => (hasRail ? !tab.isBarOnly : !tab.isRailOnly));

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={(layoutProps) => <SideRailLayout tabs={listedTabs} hasRail={hasRail} {...layoutProps} />}
      >
        <Stack.Screen name="Tabs">
          {() => <RoleTabs tabs={routes.tabs} listedTabs={listedTabs} hasRail={hasRail} />}
        </Stack.Screen>
        {routes.screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} getId={getRouteId} />
        ))}
      </Stack.Navigator>
      <AlertBanner />
    </NavigationContainer>
  );
};
