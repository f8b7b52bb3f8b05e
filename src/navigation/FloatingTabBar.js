import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText, Touchable } from '../components/common';
import { useStyles, useTheme } from '../hooks/useTheme';
import { SPACE, TAB_BAR } from '../theme/tokens';

export const FloatingTabBar = ({ tabs, state, navigation, insets }) => {
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  // A destination that the bar does not list is reached through its last tab, More.
  const activeTab = tabs.find((tab) => tab.name === state.routes[state.index].name) ?? tabs.at(-1);

  return (
    <View style={[styles.dock, { bottom: insets.bottom + SPACE.sm }]}>
      <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={styles.blur}>
        <View role="tablist" style={styles.bar}>
          {tabs.map((tab) => {
            const isActive = tab === activeTab;
            const tone = isActive ? 'primary' : 'textSecondary';
            return (
              <Touchable
                key={tab.name}
                role="tab"
                aria-selected={isActive}
                onPress={() => navigation.navigate(tab.name)}
                style={styles.tab}
              >
                <AppIcon icon={tab.icon} tone={tone} size={22} />
                <AppText
                  variant={isActive ? 'badge' : 'caption'}
                  tone={tone}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.3}
                >
                  {tab.label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </BlurView>
    </View>
  );
};

const createStyles = ({ colors, tabBarColor }) =>
  StyleSheet.create({
    dock: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, alignItems: 'center', pointerEvents: 'box-none' },
    blur: {
      width: '100%',
      maxWidth: TAB_BAR.maxWidth,
      height: TAB_BAR.height,
      overflow: 'hidden',
      borderRadius: TAB_BAR.radius,
      borderWidth: 1,
      borderColor: colors.border,
    },
    bar: { flex: 1, flexDirection: 'row', paddingHorizontal: SPACE.xs, backgroundColor: tabBarColor },
    tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  });
