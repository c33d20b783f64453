import './global.css';
import '~/localization';

import { QueryClientProvider } from '@tanstack/react-query';
import { hideAsync } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { serverCache } from '~/api/serverCache';
import { CrashGuard } from '~/components/shell/CrashGuard';
import { InputRoot } from '~/components/shell/InputRoot';
import { Overlays } from '~/components/shell/Overlays';
import { StartUpFailure } from '~/components/shell/StartUpFailure';
import { useHasFonts } from '~/hooks/shell/useHasFonts';
import { useStartUp } from '~/hooks/shell/useStartUp';
import { AppNavigation } from '~/navigation/AppNavigation';
import { startBackgroundWork, type OpenScope } from '~/services/startup';
import { paperTheme } from '~/theme/paperTheme';
import { colors } from '~/theme/tokens';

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
        <Overlays />
      </PaperProvider>
    </QueryClientProvider>
  );
}

export function App(): ReactElement | null {
  const { open, trouble, retry } = useStartUp();
  // Until then a phone shows its splash screen, and a browser the page's own frame.
  if (!useHasFonts() || (!open && !trouble)) return null;
  return (
    <InputRoot style={{ flex: 1, backgroundColor: colors.line }}>
      <SafeAreaProvider>
        {open ? (
          <ScopeScreens key={open.scope.id} landing={open.landing} />
        ) : (
          <Column>{trouble && <StartUpFailure reason={trouble} onRetry={retry} />}</Column>
        )}
      </SafeAreaProvider>
    </InputRoot>
  );
}
