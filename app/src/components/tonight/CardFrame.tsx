import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { useTextRoom } from '~/hooks/kit/useTextRoom';

interface CardFrameProps {
  title: string;
  detail: ReactNode;
  leading?: ReactNode;
  /** Decoration at the end of the heading. */
  trailing?: ReactNode;
  /** A button beside the heading, or under it where there is no room. */
  action?: ReactNode;
  onOpen: () => void;
  children?: ReactNode;
}

export function CardFrame(props: CardFrameProps): ReactElement {
  const { title, detail, leading, trailing, action, onOpen, children } = props;
  const room = useTextRoom(leading ? 170 : 120);
  return (
    <View testID="tonight" className="mt-1.5 gap-2 rounded-card bg-ink p-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Tappable className="flex-row items-center gap-3 ps-1" style={room} onPress={onOpen}>
          {leading}
          <View className="flex-1">
            <Text variant="heading" tone="onDark" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" tone="mutedOnDark">
              {detail}
            </Text>
          </View>
          {trailing}
        </Tappable>
        {action}
      </View>
      {children}
    </View>
  );
}
