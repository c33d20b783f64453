import { STARTERS, type Starter } from '@meal-decider/core/wheel/wheel-list';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '~/components/kit/Chip';
import type { LucideIcon } from '~/components/kit/Icon';
import { useColumnWidth } from '~/theme/sizes';

export const STARTER_ICONS: Record<Starter, LucideIcon> = {
  quickIdea: Sparkles,
  cuisines: Globe,
  nearMe: MapPin,
};

/** Below this width the three chips share a row only without their icons. */
const ROOM_FOR_ICONS = 375;

interface StarterChoicesProps {
  accented: Starter;
  isLocked: boolean;
  onChoose: (starter: Starter) => void;
}

export function StarterChoices({
  accented,
  isLocked,
  onChoose,
}: StarterChoicesProps): ReactElement {
  const { t } = useTranslation('wheel');
  const hasIcons = useColumnWidth() >= ROOM_FOR_ICONS;
  return (
    <ChipRow className="justify-center">
      {STARTERS.map((starter) => (
        <Chip
          key={starter}
          label={t(`origins.${starter}`)}
          icon={hasIcons ? STARTER_ICONS[starter] : undefined}
          accent={starter === accented}
          disabled={isLocked}
          onPress={() => onChoose(starter)}
        />
      ))}
    </ChipRow>
  );
}
