import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTextRoom } from '~/hooks/kit/useTextRoom';
import type { Tone } from '~/theme/tokens';

import { Icon, IconCircle, type LucideIcon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  detail?: string;
  /** Short text at the end of the row, such as a count. */
  value?: string;
  tone?: Tone;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Controls of their own. They lie beside the row's tap target, never inside it. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  disabled?: boolean;
  /** Leaves out the line under the row. */
  last?: boolean;
}

export function ListRow({
  title,
  detail,
  value,
  tone,
  icon,
  leading,
  trailing,
  onPress,
  disabled,
  last,
}: ListRowProps): ReactElement {
  const rowRoom = useTextRoom(88);
  const titleRoom = useTextRoom(96);
  const layout = 'min-h-14 flex-row items-center gap-3 py-2';
  const content = (
    <>
      {icon ? <IconCircle icon={icon} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="items-start" style={titleRoom}>
          <Text variant="label" tone={tone} className="max-w-full">
            {title}
          </Text>
          {detail ? (
            <Text variant="small" tone="muted" className="max-w-full">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="small" tone="muted" className="max-w-full">
            {value}
          </Text>
        ) : null}
      </View>
      {onPress && !trailing && <Icon icon={ChevronRight} size={18} tone="primary" />}
    </>
  );
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end gap-x-1 ${last ? '' : 'border-b border-line'}`}>
      {onPress ? (
        <Tappable onPress={onPress} disabled={disabled} className={layout} style={rowRoom}>
          {content}
        </Tappable>
      ) : (
        <View className={layout} style={rowRoom}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}
