import type { UntimedState } from '@meal-decider/core/groups/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '~/components/kit/Card';
import { Skeleton } from '~/components/kit/Skeleton';
import { Text } from '~/components/kit/Text';
import { usePicker } from '~/hooks/groups/useAnswer';
import { isCrowded } from '~/utils/groups/progress';

import { UsualChips } from './UsualChips';
import { VetoNote } from './VetoNote';

interface OwnPickProps {
  state: UntimedState;
  viewerId: string;
  onOther: () => void;
}

export function OwnPick({ state, viewerId, onOther }: OwnPickProps): ReactElement | null {
  const { t } = useTranslation('groups');
  const picker = usePicker(state.code);
  const viewer = state.members.find(({ userId }) => userId === viewerId);
  const turn = viewer?.turn ?? 'choosing';
  // In a crowd the people need the room, and the viewer's own row changes their pick.
  if (turn === 'sittingOut' || (turn !== 'choosing' && isCrowded(state))) return null;
  return (
    <View testID="own-pick" className="gap-1.5">
      <SectionTitle title={t('yourPick')} />
      {viewer && <VetoNote state={state} member={viewer} />}
      {picker.isPending ? (
        <Skeleton rows={1} height={44} />
      ) : (
        <UsualChips {...{ state, viewerId, onOther }} usuals={picker.data?.usuals ?? []} />
      )}
      {!viewer && (
        <Text variant="small" tone="muted">
          {t('pickToJoin', { title: state.title })}
        </Text>
      )}
    </View>
  );
}
