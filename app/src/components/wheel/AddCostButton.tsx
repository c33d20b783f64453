import type { Choice } from '@meal-decider/core/food/choice';
import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { useMissingCost } from '~/hooks/wheel/useOutings';

interface AddCostButtonProps {
  resultId: string;
  choice: Choice;
}

/** Stands under a row of History once the person has gone out or ordered in for that result. */
export function AddCostButton({ resultId, choice }: AddCostButtonProps): ReactElement | null {
  const { t } = useTranslation('wheel');
  const navigation = useNavigation();
  const draft = useMissingCost(resultId, choice);
  if (!draft) return null;
  return (
    <Button
      variant="text"
      icon={Wallet}
      label={t('addCost')}
      className="-mt-2 ms-8 self-start"
      onPress={() => navigation.navigate('Budget', { draft })}
    />
  );
}
