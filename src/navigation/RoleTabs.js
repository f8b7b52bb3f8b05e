import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { ScreenFrameContext } from '../hooks/useScreenFrame';
import { SPACE, TAB_BAR } from '../theme/tokens';
import { FloatingTabBar } from './FloatingTabBar';
import { RouteVisibility } from './RouteVisibility';

const Tabs = createBottomTabNavigator();

const TabFrame = ({ route, isTopLevel, hasRail, children }) => {
  const frame = useMemo(
    () => ({ isTopLevel, tabBarInset: hasRail ? 0 : TAB_BAR.height + SPACE.sm }),
    [isTopLevel, hasRail],
  );
  return (
    <ScreenFrameContext value={frame}>
      <RouteVisibility route={route}>{children}</RouteVisibility>
    </ScreenFrameContext>
  );
};

export const RoleTabs = ({ tabs, listedTabs, hasRail }) => (
  <Tabs.Navigator
    backBehavior="history"
    screenOptions={{ headerShown: false, freezeOnBlur: true }}
    tabBar={(tabBarProps) => !hasRail && <FloatingTabBar tabs={listedTabs} {...tabBarProps} />}
    screenLayout={({ route, children }) => (
      <TabFrame route={route} isTopLevel={listedTabs.some((tab) => tab.name === route.name)} hasRail={hasRail}>
        {children}
      </TabFrame>
    )}
  >
    {tabs.map(({ name, component }) => (
      <Tabs.Screen key={name} name={name} component={component} />
    ))}
  </Tabs.Navigator>
);
