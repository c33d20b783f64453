import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTopLayer } from '~/hooks/kit/layers';
import { dismissNotice, useNotice } from '~/hooks/kit/notices';
import { useKeyboardTop } from '~/hooks/kit/useKeyboardTop';
import { useTextRoom } from '~/hooks/kit/useTextRoom';
import { cardShadow } from '~/theme/tokens';

import { Tappable } from './Tappable';
import { Text } from './Text';

const ABOVE_TAB_BAR = 84;

/** Shows the notice raised by `showNotice`, on whichever layer is on top. */
export function NoticeBar({ layerId }: { layerId?: string }): ReactElement | null {
  const notice = useNotice();
  const topLayer = useTopLayer();
  const insets = useSafeAreaInsets();
  const isTyping = useKeyboardTop() !== undefined;
  const messageRoom = useTextRoom(112);
  if (!notice || topLayer !== layerId) return null;
  const { message, action } = notice;
  // At the top it is clear of a sheet's buttons and of the keyboard.
  const edge =
    layerId || isTyping ? { top: insets.top + 8 } : { bottom: insets.bottom + ABOVE_TAB_BAR };
  return (
    <View pointerEvents="box-none" className="absolute end-0 start-0 items-center" style={edge}>
      <View pointerEvents="box-none" className="w-full max-w-column px-4">
        <View
          role="status"
          // A tap goes through a plain notice, and puts one with an action out of the way.
          pointerEvents={action ? 'auto' : 'none'}
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismissNotice}
          className="min-h-12 flex-row flex-wrap items-center justify-end rounded-field bg-ink ps-4"
          style={{ boxShadow: cardShadow }}>
          <Text variant="small" tone="onDark" className="py-3 pe-4" style={messageRoom}>
            {message}
          </Text>
          {action && (
            <Tappable
              className="justify-center px-4"
              onPress={() => {
                dismissNotice();
                action.onPress();
              }}>
              <Text variant="smallStrong" tone="accent">
                {action.label}
              </Text>
            </Tappable>
          )}
        </View>
      </View>
    </View>
  );
}
