import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/common/CrashBoundary';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { MissingSettingsScreen } from './src/screens/auth/MissingSettingsScreen';
import { FONT_FILES } from './src/theme/fonts';

/** `SignInFooter` is an optional component that an entry point can add below the sign-in card. */
export const App = ({ services, missingSettings, SignInFooter }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {services ? (
          <ServicesContext value={services}>
            <CrashBoundary onError={(error) => services.reportError(error, 'render')}>
              <BottomSheetModalProvider>
                <RootNavigator SignInFooter={SignInFooter} />
              </BottomSheetModalProvider>
            </CrashBoundary>
          </ServicesContext>
        ) : (
          <MissingSettingsScreen names={missingSettings} />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
