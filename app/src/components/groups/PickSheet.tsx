import type { Choice } from '@meal-decider/core/food/choice';
import { distinctChoices } from '@meal-decider/core/food/suggestions';
import { choiceOf } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import Dices from 'lucide-react-native/icons/dices';
import Leaf from 'lucide-react-native/icons/leaf';
import Smile from 'lucide-react-native/icons/smile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '~/components/kit/Card';
import { ActionFailure } from '~/components/kit/Failure';
import { Icon } from '~/components/kit/Icon';
import { Sheet } from '~/components/kit/Sheet';
import { Skeleton } from '~/components/kit/Skeleton';
import { PickChip, PickChips } from '~/components/picker/PickChips';
import { PickField } from '~/components/picker/PickField';
import { PickTiles } from '~/components/picker/PickTiles';
import { ChoicePicker } from '~/components/wheel/ChoicePicker';
import { useAnswer, usePicker } from '~/hooks/groups/useAnswer';
import { useOwnChoices } from '~/hooks/wheel/useOwnChoices';
import { offered, unvetoed } from '~/utils/groups/offers';

import { DietSheet } from './DietSheet';
import { SameAsChips } from './SameAsChips';

const USUALS_SHOWN = 6;
const OWN_CHOICES_SHOWN = 20;

interface PickSheetProps {
  state: UntimedState;
  viewerId: string;
  /** A seat, or a member who is at this phone. Without it, the pick is the viewer's. */
  forId?: string;
  onClose: () => void;
}

export function PickSheet({
  state,
  viewerId,
  forId,
  onClose,
}: PickSheetProps): ReactElement | null {
  const { t } = useTranslation('groups');
  const { code, members, invited, picks } = state;
  const person = [...members, ...invited].find(({ id, userId }) =>
    forId ? id === forId : userId === viewerId
  );
  const seat = members.find(({ id, userId }) => id === forId && userId === null);
  const answer = useAnswer(code, seat ? { seatId: forId } : { forMemberId: forId });
  const { data: picker, isPending } = usePicker(code);
  const ownChoices = unvetoed(state, useOwnChoices());
  const [draft, setDraft] = useState('');
  const [failure, setFailure] = useState<unknown>();
  const [isDietOpen, setDietOpen] = useState(false);

  if (!person) return null;

  // A member's usuals are theirs alone, so on another's phone they get what the group has picked.
  const usuals = !forId
    ? picker?.usuals
    : (picker?.seats.find(({ seatId }) => seatId === forId)?.usuals ?? picker?.suggestions);
  const known = [...picks.map(choiceOf), ...unvetoed(state, picker?.suggestions ?? [])];
  const held = picks.find(({ memberId }) => memberId === person.id);
  const Offer = forId ? PickTiles : PickChips;
  const isTyping = draft !== '';

  function closeAfter(move: Promise<unknown>): Promise<void> {
    setFailure(undefined);
    return move.then(onClose, setFailure);
  }
  const choose = (choice: Choice): Promise<void> => closeAfter(answer.pick(choice));

  const shortcuts = (
    <>
      {!forId && <SectionTitle title={t(usuals?.length === 0 ? 'popular' : 'yourUsuals')} />}
      {isPending ? (
        <Skeleton rows={1} height={forId ? 234 : 94} />
      ) : (
        <Offer
          choices={offered(state, usuals ?? [], USUALS_SHOWN)}
          chosen={held && choiceOf(held)}
          onPick={choose}
        />
      )}
      <SameAsChips state={state} exceptId={person.id} onPick={choose} />
      <View className="flex-row flex-wrap gap-1.5 pb-1 pt-2">
        <PickChip
          label={t('surprise')}
          leading={<Icon icon={Dices} tone="primary" />}
          onPress={() => closeAfter(answer.surprise())}
        />
        <PickChip
          label={t('pass')}
          leading={<Icon icon={Smile} tone="primary" />}
          onPress={() => closeAfter(answer.pass())}
        />
        {seat && (
          <PickChip
            label={t('theirDiet', { name: seat.displayName })}
            leading={<Icon icon={Leaf} tone="primary" />}
            onPress={() => setDietOpen(true)}
          />
        )}
      </View>
    </>
  );

  return (
    <Sheet
      tall
      scroll={false}
      title={forId ? t('pickFor', { name: person.displayName }) : t('yourPick')}
      hasDraft={draft.trim() !== ''}
      onClose={onClose}>
      <ActionFailure error={failure} />
      <ChoicePicker
        onPick={choose}
        entryName={t('usuals')}
        entry={
          <>
            {/* They give way to typing, so that its suggestions stay above the keyboard. */}
            {!isTyping && shortcuts}
            <PickField
              value={draft}
              onChange={setDraft}
              known={[...known, ...(usuals ?? []), ...ownChoices]}
              onPick={(choice) => answer.pick(choice).then(onClose)}
            />
          </>
        }>
        {!forId && !isTyping && ownChoices.length > 0 && (
          <View className="gap-2 pt-3">
            <SectionTitle title={t('fromYourWheels')} />
            <PickChips choices={distinctChoices(ownChoices, OWN_CHOICES_SHOWN)} onPick={choose} />
          </View>
        )}
      </ChoicePicker>
      {isDietOpen && seat && (
        <DietSheet code={code} member={seat} onClose={() => setDietOpen(false)} />
      )}
    </Sheet>
  );
}
