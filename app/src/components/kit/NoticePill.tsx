import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Notice } from '~/hooks/kit/notices';
import { useTextRoom } from '~/hooks/kit/useTextRoom';
import { cardShadow } from '~/theme/tokens';

import { Tappable } from './Tappable';
import { Text } from './Text';

export function NoticePill({
  message,
  action,
  disabled,
}: Notice & { disabled?: boolean }): ReactElement {
  const messageRoom = useTextRoom(112);
  return (
    <View
      role="status"
      className="min-h-12 flex-row flex-wrap items-center justify-end rounded-field bg-ink ps-4"
      style={{ boxShadow: cardShadow }}>
      <Text variant="small" tone="onDark" className="py-3 pe-4" style={messageRoom}>
        {message}
      </Text>
      {action && (
        <Tappable
          disabled={disabled}
          className={`justify-center px-4 ${disabled ? 'opacity-50' : ''}`}
          onPress={action.onPress}>
          <Text variant="smallStrong" tone="accent">
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}
