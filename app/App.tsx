import './global.css';
import '~/localization';

import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { FontDisplay, loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { serverCache } from '~/api/serverCache';
import { NoticeBar } from '~/components/kit/NoticeBar';
import { QuestionDialog } from '~/components/kit/QuestionDialog';
import { CrashGuard } from '~/components/shell/CrashGuard';
import { StartUpFailure } from '~/components/shell/StartUpFailure';
import { useStartUp } from '~/hooks/shell/useStartUp';
import { AppNavigation } from '~/navigation/AppNavigation';
import { startBackgroundWork, type OpenScope } from '~/services/startup';
import { paperTheme } from '~/theme/paperTheme';
import { colors, fonts } from '~/theme/tokens';
import { logged } from '~/utils/log';

const swapIn = (uri: number): { uri: number; display: FontDisplay } => ({
  uri,
  display: FontDisplay.SWAP,
});

/** A browser swaps a font in when it arrives, so only a phone waits for it. */
function useHasFonts(): boolean {
  const [hasFonts, setHasFonts] = useState(Platform.OS === 'web');
  useEffect(() => {
    void loadAsync({
      [fonts.regular]: swapIn(Roboto_400Regular),
      [fonts.medium]: swapIn(Roboto_500Medium),
      [fonts.bold]: swapIn(Roboto_700Bold),
    })
      .catch(logged('load the fonts'))
      .then(() => setHasFonts(true));
  }, []);
  return hasFonts;
}

function Column({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View className="w-full max-w-column flex-1 self-center overflow-hidden bg-surface">
      {children}
    </View>
  );
}

function onFirstScreen(): void {
  void hideAsync();
  startBackgroundWork();
}

/** Everything that one account, or nobody, sees. */
function ScopeScreens({ landing }: Pick<OpenScope, 'landing'>): ReactElement {
  return (
    <QueryClientProvider client={serverCache()}>
      <PaperProvider theme={paperTheme}>
        <Column>
          <CrashGuard>
            <AppNavigation landing={landing} onReady={onFirstScreen} />
          </CrashGuard>
        </Column>
        <NoticeBar />
        <QuestionDialog />
      </PaperProvider>
    </QueryClientProvider>
  );
}

export function App(): ReactElement | null {
  const { open, trouble, retry } = useStartUp();
  if (!useHasFonts()) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.line }}>
      <SafeAreaProvider>
        {open ? (
          <ScopeScreens key={open.scope.id} landing={open.landing} />
        ) : (
          <Column>{trouble && <StartUpFailure reason={trouble} onRetry={retry} />}</Column>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
