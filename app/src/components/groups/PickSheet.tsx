import type { Choice } from '@meal-decider/core/food/choice';
import { pickRequestFor } from '@meal-decider/core/groups/requests';
import { sameChoice } from '@meal-decider/core/groups/sameness';
import type { LobbyMember, UntimedState } from '@meal-decider/core/groups/state';
import Smile from 'lucide-react-native/icons/smile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { ActionFailure } from '~/components/kit/Failure';
import { ListRow } from '~/components/kit/ListRow';
import { ChoicePicker } from '~/components/wheel/ChoicePicker';
import { ChoicePicture } from '~/components/wheel/ChoicePicture';
import { Sheet } from '~/components/kit/Sheet';
import { useMove } from '~/hooks/groups/useMove';
import { useOwnChoices } from '~/hooks/wheel/useOwnChoices';

const OWN_CHOICES_SHOWN = 60;

interface PickSheetProps {
  state: UntimedState;
  /** The viewer, or a seat that they pick for. */
  member: LobbyMember;
  onClose: () => void;
}

export function PickSheet({ state, member, onClose }: PickSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const pick = useMove(state.code, 'pick');
  const pass = useMove(state.code, 'pass');
  const [hasDraft, setHasDraft] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const seatId = member.seatedBy ? member.id : undefined;
  const ownChoices = useOwnChoices()
    .filter(
      (choice) => !state.struck.some(({ label }) => sameChoice(choice, { kind: 'text', label }))
    )
    .slice(0, OWN_CHOICES_SHOWN);

  function closeAfter(move: Promise<unknown>): Promise<void> {
    setFailure(undefined);
    return move.then(onClose, setFailure);
  }
  const choose = (choice: Choice): Promise<void> =>
    closeAfter(pick.submit({ ...pickRequestFor(choice), seatId }));

  return (
    <Sheet
      tall
      scroll={false}
      title={seatId ? t('pickFor', { name: member.displayName }) : t('yourPick')}
      opensKeyboard
      hasDraft={hasDraft}
      onClose={onClose}>
      <ActionFailure error={failure} />
      <ChoicePicker onPick={choose} onType={(text) => setHasDraft(text.trim() !== '')}>
        <Button
          variant="outline"
          icon={Smile}
          label={t('pass')}
          busy={pass.isBusy}
          onPress={() => void closeAfter(pass.submit({ seatId }))}
        />
        {ownChoices.length > 0 && (
          <View className="pt-3">
            <SectionTitle title={t('fromYourWheels')} />
            {ownChoices.map((choice) => (
              <ListRow
                key={choice.refId ?? choice.label}
                leading={<ChoicePicture choice={choice} />}
                title={choice.label}
                disabled={pick.isBusy}
                onPress={() => void choose(choice)}
              />
            ))}
          </View>
        )}
      </ChoicePicker>
    </Sheet>
  );
}
