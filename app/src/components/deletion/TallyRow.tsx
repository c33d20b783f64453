import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCircle, type LucideIcon } from '~/components/kit/Icon';
import { Text } from '~/components/kit/Text';

interface TallyRowProps {
  icon: LucideIcon;
  muted?: boolean;
  title: string;
  detail?: string;
  value?: string;
  last?: boolean;
}

/** A list item with a count or a time, which drops under the title when large text needs the room. */
export function TallyRow({ icon, muted, title, detail, value, last }: TallyRowProps): ReactElement {
  return (
    <View
      role="listitem"
      className={`flex-row items-center gap-3 py-1.5 ${last ? '' : 'border-b border-line'}`}>
      <IconCircle icon={icon} muted={muted} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="smallLabel" className="max-w-full">
            {title}
          </Text>
          {value ? (
            <Text variant="small" tone="muted">
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
