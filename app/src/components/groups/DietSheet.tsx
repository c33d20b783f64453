import type { Diet } from '@meal-decider/core/food/diets';
import type { LobbyMember } from '@meal-decider/core/groups/state';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DietChips } from '~/components/food/DietChips';
import { Button } from '~/components/kit/Button';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import { useMove } from '~/hooks/groups/useMove';
import { useSettings } from '~/hooks/settings/useSettings';
import { toggled } from '~/utils/toggled';

interface DietSheetProps {
  code: string;
  /** The viewer, or a seat. */
  member: LobbyMember;
  onClose: () => void;
}

/** Your own starts from the diets in Settings. Nothing is sent until the person says so. */
export function DietSheet({ code, member, onClose }: DietSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const { diets: own } = useSettings();
  const sharing = useMove(code, 'diets');
  const [edited, setEdited] = useState<Diet[]>();
  const { diets: shared, displayName: name } = member;
  const seatId = member.seatedBy ? member.id : undefined;
  const chosen = edited ?? (shared.length > 0 || seatId ? shared : own);
  const share = (diets: Diet[]): Promise<void> => sharing.submit({ diets, seatId }).then(onClose);

  return (
    <Sheet title={seatId ? t('theirDiet', { name }) : t('shareDiet')} onClose={onClose}>
      <Text variant="small" tone="muted">
        {t(seatId ? 'seatDietMessage' : 'dietMessage')} {t('dietFlags')}
      </Text>
      <DietChips chosen={chosen} onToggle={(diet) => setEdited(toggled(chosen, diet))} />
      <Button
        label={t('shareWithGroup')}
        disabled={chosen.length === 0}
        busy={sharing.isBusy}
        onPress={() => share([...chosen])}
      />
      {shared.length > 0 && (
        <Button variant="outline" label={t('stopSharing')} onPress={() => share([])} />
      )}
    </Sheet>
  );
}
