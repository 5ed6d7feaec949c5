import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CrashBoundary from '@/features/recovery/CrashBoundary';
import { ServicesContext } from '@/hooks/useServices';
import Navigation from '@/navigation/Navigation';
import type { Views } from '@/services/Views';
import type { Runtime } from '@/store/runtime';
import { FONT } from '@/theme';

type Props = { runtime: Runtime; views: Views };

// Each font is imported by its own path, or all of its package's files would ship.
const FONTS = {
  [FONT.regular]: Inter_400Regular,
  [FONT.medium]: Inter_500Medium,
  ...Ionicons.font,
};

export default function App({ runtime: { store, toolkit }, views }: Props): ReactNode {
  const [hasFonts, fontError] = useFonts(FONTS);
  const services = useMemo(() => ({ ...toolkit, ...views }), [toolkit, views]);

  function reportCrash(error: unknown): void {
    toolkit.analytics.recordError(error);
    hideSplash();
  }

  if (!hasFonts && !fontError) return null;
  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={toolkit.wording.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar />
              <CrashBoundary onCrash={reportCrash}>
                <Navigation />
              </CrashBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </ServicesContext>
    </Provider>
  );
}
