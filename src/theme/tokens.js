export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
export const RADIUS = { card: 24, control: 16, pill: 8 };
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR = { height: 65, radius: 20, maxWidth: 500 };
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const DESKTOP_LAYOUT_MIN_WIDTH = 1200;
export const CONTENT_MAX_WIDTH = { narrow: 760, wide: 1200 };

export const TYPOGRAPHY = {
  figure: { fontFamily: 'Inter_800ExtraBold', fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  display: { fontFamily: 'Inter_800ExtraBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 23 },
  label: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: 'Inter_700Bold', fontSize: 12, lineHeight: 16 },
};
