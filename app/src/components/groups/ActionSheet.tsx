import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LucideIcon } from '~/components/kit/Icon';
import { ListRow } from '~/components/kit/ListRow';
import { Sheet } from '~/components/kit/Sheet';
import { ask } from '~/hooks/kit/questions';

export interface LobbyAction {
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** Asked first, where the action cannot be taken back. */
  question?: Parameters<typeof ask>[0];
  run: () => unknown;
}

export async function perform({ question, run }: LobbyAction): Promise<void> {
  if (!question || (await ask(question))) await run();
}

interface ActionSheetProps {
  title: string;
  actions: LobbyAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={action.title}
            icon={action.icon}
            title={action.title}
            detail={action.detail}
            last={index === actions.length - 1}
            onPress={() => {
              onClose();
              return perform(action);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
