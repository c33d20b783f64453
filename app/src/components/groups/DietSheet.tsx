import type { Diet } from '@meal-decider/core/food/diets';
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
  shared: Diet[];
  onClose: () => void;
}

/** Starts from the diets in Settings, and sends nothing until the person says so. */
export function DietSheet({ code, shared, onClose }: DietSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const { diets: own } = useSettings();
  const sharing = useMove(code, 'diets');
  const [edited, setEdited] = useState<Diet[]>();
  const chosen = edited ?? (shared.length > 0 ? shared : own);

  async function share(diets: Diet[]): Promise<void> {
    if (await sharing.attempt({ diets })) onClose();
  }

  return (
    <Sheet title={t('shareDiet')} onClose={onClose}>
      <Text variant="small" tone="muted">
        {t('dietMessage')}
      </Text>
      <DietChips chosen={chosen} onToggle={(diet) => setEdited(toggled(chosen, diet))} />
      <Button
        label={t('shareWithGroup')}
        disabled={chosen.length === 0}
        busy={sharing.isBusy}
        onPress={() => void share([...chosen])}
      />
      {shared.length > 0 && (
        <Button variant="outline" label={t('stopSharing')} onPress={() => void share([])} />
      )}
    </Sheet>
  );
}
