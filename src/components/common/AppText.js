import { useEffect } from 'react';
import { AccessibilityInfo, Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { TYPOGRAPHY } from '../../theme/tokens';

export const AppText = ({ variant = 'body', tone = 'text', isCentered, style, ...textProps }) => {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        TYPOGRAPHY[variant],
        { color: colors[tone], flexShrink: 1, minWidth: 0 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
};

export const ErrorText = ({ children: message }) => {
  // Unlike a browser's, a phone's screen reader does not announce the "alert" role by itself.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;

  return (
    <AppText variant="label" tone="danger" role="alert">
      {message}
    </AppText>
  );
};

/** A lucide icon in a theme colour, hidden from screen readers. */
export const AppIcon = ({ icon: Icon, tone = 'text', size = 20 }) => (
  <Icon color={useTheme().colors[tone]} size={size} aria-hidden style={{ flexShrink: 0 }} />
);
