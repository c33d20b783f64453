import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LayerContext, useIsInFront, useTopLayer } from '~/hooks/kit/layers';
import { dismissNotice, useNotice, type Notice } from '~/hooks/kit/notices';
import { undo, undoMessage, useUndo } from '~/hooks/kit/undo';

import { NoticePill } from './NoticePill';

function Pills({ notice }: { notice: Notice | null }): ReactElement | null {
  const { t } = useTranslation('kit');
  const message = useUndo(({ offers }) => undoMessage(offers));
  const isHeld = useUndo(({ holds }) => holds > 0);
  const layerId = useContext(LayerContext);
  const isOnTop = useTopLayer() === layerId;
  if (!useIsInFront() || !isOnTop) return null;
  const action = notice?.action;
  return (
    <View className="w-full max-w-column gap-2 px-4 py-2">
      {action && (
        <NoticePill
          message={notice.message}
          action={{
            label: action.label,
            onPress() {
              dismissNotice();
              return action.onPress();
            },
          }}
        />
      )}
      {message !== undefined && (
        <NoticePill
          message={message}
          action={{ label: t('undo'), onPress: undo }}
          disabled={isHeld}
        />
      )}
    </View>
  );
}

/** Undo, and a notice with an action. They take room of their own, so they cover no button. */
export function NoticeDock(): ReactElement | null {
  const notice = useNotice();
  const hasUndo = useUndo(({ offers }) => offers.length > 0);
  return hasUndo || notice?.action ? <Pills notice={notice} /> : null;
}
