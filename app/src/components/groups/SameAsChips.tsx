import type { Choice } from '@meal-decider/core/food/choice';
import { choiceOf } from '@meal-decider/core/groups/lobby';
import { sameChoice } from '@meal-decider/core/groups/sameness';
import type { UntimedState } from '@meal-decider/core/groups/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { SectionTitle } from '~/components/kit/Card';
import { PickChip } from '~/components/picker/PickChips';
import { faceOf } from '~/utils/groups/faces';

interface SameAsChipsProps {
  state: UntimedState;
  /** The member who is choosing. */
  exceptId?: string;
  onPick: (choice: Choice) => unknown;
}

/** What the others have picked, each once. */
export function SameAsChips({ state, exceptId, onPick }: SameAsChipsProps): ReactElement | null {
  const { t } = useTranslation('groups');
  const { members, picks } = state;
  const others = picks
    .filter(({ memberId, erased }) => memberId !== exceptId && !erased)
    .filter((pick, nth, all) => all.findIndex((other) => sameChoice(other, pick)) === nth);
  if (others.length === 0) return null;
  return (
    <View className="gap-2 pt-2">
      <SectionTitle title={t('sameAs')} />
      <View className="flex-row flex-wrap gap-1.5">
        {others.map((pick) => {
          const owner = members.find(({ id }) => id === pick.memberId);
          return (
            <PickChip
              key={pick.id}
              label={pick.label}
              spokenLabel={t('sameAsNamed', { name: owner?.displayName ?? '', label: pick.label })}
              leading={owner && <Avatar {...faceOf(owner, members)} size={24} />}
              onPress={() => onPick(choiceOf(pick))}
            />
          );
        })}
      </View>
    </View>
  );
}
