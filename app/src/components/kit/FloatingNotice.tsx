import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LayerContext, useTopLayer } from '~/hooks/kit/layers';
import { useNotice } from '~/hooks/kit/notices';
import { useUndo } from '~/hooks/kit/undo';
import { useIsKeyboardOpen } from '~/hooks/kit/useIsKeyboardOpen';

import { NoticePill } from './NoticePill';

const ABOVE_TAB_BAR = 84;

/** A notice without an action, on whichever layer is on top. Taps go through it. */
export function FloatingNotice(): ReactElement | null {
  const notice = useNotice();
  const layerId = useContext(LayerContext);
  const topLayer = useTopLayer();
  const insets = useSafeAreaInsets();
  const isTyping = useIsKeyboardOpen();
  const hasUndo = useUndo(({ offers }) => offers.length > 0);
  if (!notice || notice.action || topLayer !== layerId) return null;
  // At the top it is clear of a sheet's buttons, of the keyboard and of Undo.
  const edge =
    layerId || isTyping || hasUndo
      ? { top: insets.top + 8 }
      : { bottom: insets.bottom + ABOVE_TAB_BAR };
  return (
    <View pointerEvents="none" className="absolute end-0 start-0 items-center" style={edge}>
      <View className="w-full max-w-column px-4">
        <NoticePill message={notice.message} />
      </View>
    </View>
  );
}
