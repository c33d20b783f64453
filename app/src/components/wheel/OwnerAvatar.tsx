import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Icon } from '~/components/kit/Icon';

import type { Owner } from './SliceLabel';

/** Who a slice belongs to. A clock marks a usual that stood in for them. */
export function OwnerAvatar({ standsIn, ...face }: Owner & { size: number }): ReactElement {
  if (!standsIn) return <Avatar {...face} />;
  return (
    <View>
      <Avatar {...face} />
      <View testID="stand-in" className="absolute -bottom-1 -end-1 rounded-full bg-accent p-px">
        <Icon icon={Clock} size={Math.round(face.size * 0.5)} />
      </View>
    </View>
  );
}
