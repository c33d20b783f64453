import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

export interface LayerSurfaceProps {
  label: string;
  isShown: boolean;
  onClose: () => void;
  children: ReactNode;
}

// A portal, since iOS drops a native modal that opens while another is closing.
export function LayerSurface({
  label,
  isShown,
  onClose,
  children,
}: LayerSurfaceProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  // Typing must not go on in a covered field. The portal mounts later, so its own may take focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // The newest listener gets Android's Back, so a re-render must not register again.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isShown) return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => backButton.remove();
  }, [isShown]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[StyleSheet.absoluteFill, !isShown && { display: 'none' }]}>
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
