import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CrashGuard } from '~/components/shell/CrashGuard';
import { TabBar } from '~/components/shell/TabBar';
import { useTopLayer } from '~/hooks/kit/layers';
import { colors } from '~/theme/tokens';

import { stateFor, type Landing } from './landing';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { Scene, STACK_OPTIONS } from './Scene';
import { stackScreens, tabScreens } from './screens';

type AnyScreens = Record<string, { component: unknown }>;

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const componentsOf = (screens: AnyScreens): [string, ComponentType][] =>
  Object.entries(screens).map(([name, { component }]) => [name, component as ComponentType]);

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.surface },
};

const guarded = ({ children }: { children: ReactNode }): ReactElement => (
  <Scene>
    <CrashGuard>{children}</CrashGuard>
  </Scene>
);

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
      tabBar={(props) => <TabBar {...props} />}>
      {componentsOf(tabScreens).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

/** Keeps a screen reader inside the open sheet or dialog. */
function BehindLayers({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useTopLayer() !== undefined;
  return (
    <View
      collapsable={false}
      className="flex-1"
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      accessibilityElementsHidden={isCovered}>
      {children}
    </View>
  );
}

interface AppNavigationProps {
  /** Without one, it opens on the link that opened the app. */
  landing?: Landing;
  onReady(): void;
}

export function AppNavigation({ landing, onReady }: AppNavigationProps): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <BehindLayers>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        initialState={landing && stateFor(landing, linking.config)}
        documentTitle={{ formatter: () => t('appName') }}
        onReady={onReady}>
        <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={guarded}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {componentsOf(stackScreens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </BehindLayers>
  );
}
