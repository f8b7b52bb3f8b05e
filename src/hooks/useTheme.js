import { createContext, use } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { usePreferencesStore } from '../store/usePreferencesStore';
import { THEMES } from '../theme/themes';
import { DESKTOP_LAYOUT_MIN_WIDTH, WIDE_LAYOUT_MIN_WIDTH } from '../theme/tokens';

const stylesByTheme = new Map(Object.values(THEMES).map((theme) => [theme, new WeakMap()]));

/** Overrides the theme name for a subtree, such as content on a dark gradient. */
export const ThemeOverrideContext = createContext(null);

export const useThemePreference = () => ({
  themeName: usePreferencesStore((state) => state.themeName),
  setThemeName: (themeName) => usePreferencesStore.setState({ themeName }),
});

export const useTheme = () => {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { themeName } = useThemePreference();
  return THEMES[use(ThemeOverrideContext) ?? (themeName === 'system' ? systemThemeName : themeName)];
};

/** Returns `createStyles(theme)`, computed once per theme. */
export const useStyles = (createStyles) => {
  const theme = useTheme();
  const stylesByFactory = stylesByTheme.get(theme);
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, createStyles(theme));
  return stylesByFactory.get(createStyles);
};

export const useIsWide = () => useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;

export const useIsDesktop = () => useWindowDimensions().width >= DESKTOP_LAYOUT_MIN_WIDTH;
