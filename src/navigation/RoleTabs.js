import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenFrameContext } from '../hooks/useScreenFrame';
import { SPACE, TAB_BAR } from '../theme/tokens';
import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator();

const TabFrame = ({ routeName, isTopLevel, hasRail, children }) => {
  const isActive = useNavigationState((state) => state.routes[state.index].name === routeName);
  const frame = useMemo(
    () => ({ isTopLevel, tabBarInset: hasRail ? 0 : TAB_BAR.height + SPACE.sm }),
    [isTopLevel, hasRail],
  );
  return (
    <ScreenFrameContext value={frame}>
      <View style={[styles.screen, !isActive && styles.inactive]}>{children}</View>
    </ScreenFrameContext>
  );
};

export const RoleTabs = ({ tabs, listedTabs, hasRail }) => (
  <Tabs.Navigator
    backBehavior="history"
    screenOptions={{ headerShown: false, freezeOnBlur: true }}
    tabBar={(tabBarProps) => !hasRail && <FloatingTabBar tabs={listedTabs} {...tabBarProps} />}
    screenLayout={({ route, children }) => (
      <TabFrame routeName={route.name} isTopLevel={listedTabs.some((tab) => tab.name === route.name)} hasRail={hasRail}>
        {children}
      </TabFrame>
    )}
  >
    {tabs.map(({ name, component }) => (
      <Tabs.Screen key={name} name={name} component={component} />
    ))}
  </Tabs.Navigator>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // A browser keeps inactive tabs in the page, where the keyboard could otherwise still reach them.
  inactive: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
