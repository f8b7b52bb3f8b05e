import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ThemeOverrideContext } from '../../hooks/useTheme';
import { FIXED_COLORS } from '../../theme/themes';
import { SPACE } from '../../theme/tokens';
import { AppText, Card, Stack } from '../common';
import { BrandMark } from './BrandMark';

/** The frame of the screens outside a session: the mark and the name over one card. */
export const AuthFrame = ({ title, message, footer, children }) => (
  <ThemeOverrideContext value="dark">
    <StatusBar style="light" />
    <LinearGradient colors={FIXED_COLORS.signInGradient} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Stack gap="sm" style={styles.brand}>
              <BrandMark size={72} />
              <AppText variant="display" role="heading" aria-level={1}>
                Mendward
              </AppText>
              <AppText tone="textSecondary" isCentered>
                Medical equipment, back in service.
              </AppText>
            </Stack>
            <Card gap="md" style={styles.card}>
              <Stack gap="xs">
                <AppText variant="title" role="heading" aria-level={2}>
                  {title}
                </AppText>
                <AppText variant="detail" tone="textSecondary">
                  {message}
                </AppText>
              </Stack>
              {children}
            </Card>
            {footer}
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </LinearGradient>
  </ThemeOverrideContext>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.lg,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    padding: SPACE.md,
    paddingVertical: SPACE.xl,
  },
  brand: { alignItems: 'center' },
  card: { padding: SPACE.lg },
});
