import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '~/components/kit/Icon';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { useCalmMotion } from '~/hooks/wheel/useCalmMotion';
import { useStageSound, type SoundCues } from '~/hooks/wheel/useStageSound';

import { Confetti } from './Confetti';

/** The stage's sound, its button and the confetti. The button moves up out of a result's way. */
export function Fanfare({ isOver, ...cues }: SoundCues & { isOver: boolean }): ReactElement {
  const { t } = useTranslation('wheel');
  const { top, bottom } = useSafeAreaInsets();
  const isCalm = useCalmMotion();
  const { isOff, toggle } = useStageSound(cues);
  const label = t(isOff ? 'soundOff' : 'soundOn');
  return (
    <>
      {cues.celebrates && !isCalm && <Confetti />}
      <View
        className="absolute"
        style={isOver ? { top, start: 8 } : { bottom: bottom + 16, alignSelf: 'center' }}>
        <Tappable
          aria-label={label}
          onPress={toggle}
          className="flex-row items-center justify-center gap-2 rounded-full px-3">
          <Icon icon={isOff ? VolumeX : Volume2} tone="mutedOnDark" />
          {!isOver && (
            <Text variant="small" tone="mutedOnDark">
              {label}
            </Text>
          )}
        </Tappable>
      </View>
    </>
  );
}
