import './global.css';
import '~/localization';

import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { FontDisplay, loadAsync } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { serverCache } from '~/api/serverCache';
import { NoticeBar } from '~/components/kit/NoticeBar';
import { QuestionDialog } from '~/components/kit/QuestionDialog';
import { CrashGuard } from '~/components/shell/CrashGuard';
import { AppNavigation } from '~/navigation/AppNavigation';
import { startUp } from '~/services/startup';
import { paperTheme } from '~/theme/paperTheme';
import { colors, fonts } from '~/theme/tokens';

void preventAutoHideAsync();

const swapIn = (uri: number): { uri: number; display: FontDisplay } => ({
  uri,
  display: FontDisplay.SWAP,
});
const fontsLoaded = loadAsync({
  [fonts.regular]: swapIn(Roboto_400Regular),
  [fonts.medium]: swapIn(Roboto_500Medium),
  [fonts.bold]: swapIn(Roboto_700Bold),
}).catch(() => undefined);

// A browser swaps a font in when it arrives, so only a phone waits for it.
const started = Promise.all([startUp(), Platform.OS !== 'web' && fontsLoaded]);

export function App(): ReactElement | null {
  const [isReady, setReady] = useState(false);
  useEffect(() => void started.then(() => setReady(true)), []);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.line }}>
      <SafeAreaProvider>
        <QueryClientProvider client={serverCache}>
          <PaperProvider theme={paperTheme}>
            <View className="w-full max-w-column flex-1 self-center overflow-hidden bg-surface">
              <CrashGuard>
                <AppNavigation />
              </CrashGuard>
            </View>
            <NoticeBar />
            <QuestionDialog />
          </PaperProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
