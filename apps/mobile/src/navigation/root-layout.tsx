import { getTextDirection } from '@shoe-repair/domain/language';
import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider, type Theme } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useTheme } from '../ui/theme';
import { restoreActiveToast } from '../ui/toast';
import { ToastHost } from '../ui/toast-host';
import { useInterfaceLanguage } from '../ui/use-interface-language';
import { OfflineBannerLayout } from './offline-banner-layout';
import { RootStack } from './root-stack';

export function RootLayout() {
  const language = useInterfaceLanguage();
  const navigationTheme = useNavigationTheme();
  useEffect(() => {
    hideSplashScreen();
    // Restoring the session can raise a toast before `ToastHost` is mounted.
    restoreActiveToast();
  }, []);

  return (
    <LocaleProvider direction={getTextDirection(language)}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar />
        <SafeAreaProvider>
          <OfflineBannerLayout>
            <RootStack />
          </OfflineBannerLayout>
          <ToastHost />
        </SafeAreaProvider>
      </ThemeProvider>
    </LocaleProvider>
  );
}

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}
