import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { AlertBanner } from '../components/notifications/AlertBanner';
import { useIsWide, useTheme } from '../hooks/useTheme';
import { createLinking } from './linking';
import { RoleTabs } from './RoleTabs';
import { RouteVisibility } from './RouteVisibility';
import { SideRailLayout } from './SideRailLayout';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = { formatter: () => 'Mendward' };

// In a browser, the default presentation sets `display: none` on a covered screen. FlashList then measures every row
// as 0 high and renders all of them.
const SCREEN_OPTIONS = { headerShown: false, presentation: Platform.OS === 'web' ? 'transparentModal' : 'card' };

const renderScreenLayout = ({ route, children }) => <RouteVisibility route={route}>{children}</RouteVisibility>;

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
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}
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
