import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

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
  onPress?: () => void;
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
  const layout = 'min-h-14 flex-1 flex-row items-center gap-3 py-2';
  const content = (
    <>
      {icon ? <IconCircle icon={icon} /> : leading}
      <View className="flex-1 items-start">
        <Text variant="label" tone={tone} className="max-w-full">
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="grey" className="max-w-full">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="small" tone="grey" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      {onPress && !trailing && <Icon icon={ChevronRight} size={18} tone="red" />}
    </>
  );
  return (
    <View className={`flex-row items-center gap-1 ${last ? '' : 'border-b border-line'}`}>
      {onPress ? (
        <Tappable onPress={() => onPress()} disabled={disabled} className={layout}>
          {content}
        </Tappable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
