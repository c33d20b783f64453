import { DIETS, type Diet } from '@meal-decider/core/food/diets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import { useMove } from '~/hooks/groups/useMove';
import { useSettings } from '~/hooks/settings/useSettings';

interface DietSheetProps {
  code: string;
  shared: Diet[];
  onClose: () => void;
}

/** Starts from the diets in Settings, and sends nothing until the person says so. */
export function DietSheet({ code, shared, onClose }: DietSheetProps): ReactElement {
  const { t } = useTranslation(['groups', 'kit']);
  const { diets: own } = useSettings();
  const sharing = useMove(code, 'diets');
  const [edited, setEdited] = useState<Diet[]>();
  const chosen = edited ?? (shared.length > 0 ? shared : own);

  const toggle = (diet: Diet): void =>
    setEdited(chosen.includes(diet) ? chosen.filter((other) => other !== diet) : [...chosen, diet]);

  async function share(diets: Diet[]): Promise<void> {
    if (await sharing.attempt({ diets })) onClose();
  }

  return (
    <Sheet title={t('shareDiet')} onClose={onClose}>
      <Text variant="small" tone="grey">
        {t('dietMessage')}
      </Text>
      <ChipRow>
        {DIETS.map((diet) => (
          <Chip
            key={diet}
            label={t(`kit:diets.${diet}`)}
            selected={chosen.includes(diet)}
            onPress={() => toggle(diet)}
          />
        ))}
      </ChipRow>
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
