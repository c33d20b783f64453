import type { Choice } from '@meal-decider/core/food/choice';
import { distinctChoices } from '@meal-decider/core/food/suggestions';
import { choiceOf } from '@meal-decider/core/groups/lobby';
import { sameChoice } from '@meal-decider/core/groups/sameness';
import type { UntimedState } from '@meal-decider/core/groups/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickChip, PickChips } from '~/components/picker/PickChips';
import { useAnswer } from '~/hooks/groups/useAnswer';
import { offered } from '~/utils/groups/offers';

const CHIPS = 3;

interface UsualChipsProps {
  state: UntimedState;
  viewerId: string;
  usuals: readonly Choice[];
  onOther: () => void;
}

/** A pick in one tap, and the way to everything else. */
export function UsualChips({ state, viewerId, usuals, onOther }: UsualChipsProps): ReactElement {
  const { t } = useTranslation('groups');
  const { pick } = useAnswer(state.code);
  const own = state.picks.find(({ userId }) => userId === viewerId);
  const chosen = own && choiceOf(own);
  const hasPassed = state.members.some((m) => m.userId === viewerId && m.turn === 'passed');
  const first = offered(state, usuals, CHIPS);
  const choices =
    !chosen || first.some((choice) => sameChoice(choice, chosen))
      ? first
      : distinctChoices([chosen, ...first], CHIPS);
  return (
    <PickChips choices={hasPassed ? first.slice(0, 1) : choices} chosen={chosen} onPick={pick}>
      {hasPassed && <PickChip isChosen label={t('pass')} onPress={onOther} />}
      <PickChip label={t('other')} spokenLabel={t('otherPick')} onPress={onOther} />
    </PickChips>
  );
}
