import { STARTERS, type Starter } from '@meal-decider/core/wheel/wheel-list';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Chip, ChipRow } from '~/components/kit/Chip';
import type { LucideIcon } from '~/components/kit/Icon';
import { Text } from '~/components/kit/Text';
import { useColumnWidth } from '~/theme/sizes';
import { colors } from '~/theme/tokens';

export const STARTER_ICONS: Record<Starter, LucideIcon> = {
  quickIdea: Sparkles,
  cuisines: Globe,
  nearMe: MapPin,
};

/** Below this width the three chips share a row only without their icons. */
const ROOM_FOR_ICONS = 375;

interface StarterChoicesProps {
  /** The starter whose wheel is open, if any. */
  open: Starter | undefined;
  /** Whether Near me is slow to find its places. */
  isLocating: boolean;
  isLocked: boolean;
  onChoose: (starter: Starter) => void;
  onCancel: () => void;
}

export function StarterChoices({
  open,
  isLocating,
  isLocked,
  onChoose,
  onCancel,
}: StarterChoicesProps): ReactElement {
  const { t } = useTranslation(['wheel', 'kit']);
  const hasIcons = useColumnWidth() >= ROOM_FOR_ICONS;
  return (
    <View>
      <ChipRow className="justify-center">
        {STARTERS.map((starter) => (
          <Chip
            key={starter}
            label={t(`origins.${starter}`)}
            icon={hasIcons ? STARTER_ICONS[starter] : undefined}
            accent={starter === open}
            disabled={isLocked}
            onPress={() => onChoose(starter)}
          />
        ))}
      </ChipRow>
      {isLocating && (
        <View className="flex-row flex-wrap items-center justify-center gap-x-2">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text role="status" variant="small" tone="muted">
            {t('locating')}
          </Text>
          <Button variant="text" label={t('kit:cancel')} onPress={onCancel} />
        </View>
      )}
    </View>
  );
}
