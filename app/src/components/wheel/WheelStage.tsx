import { canSpin, MIN_SLICES } from '@meal-decider/core/wheel/spin';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '~/components/kit/Button';
import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';
import { useColumnWidth } from '~/theme/sizes';

import { DecisionWheel, type Slice, type WheelSpin } from './DecisionWheel';

const MIN_SIZE = 250;
/** What the advice and the Add button of an empty wheel take. */
const HEIGHT_OF_ADVICE = 100;
const MAX_SIZE = 380;
const SIDE_MARGINS = 40;
/** The header, the chips, the Spin button and the tab bar, which share the first screenful. */
const HEIGHT_OF_THE_REST = 310;

interface WheelStageProps {
  wheelId: string;
  slices: readonly Slice[];
  spin: WheelSpin | null;
  isSpinning: boolean;
  /** Whether the wheel is about to be replaced. */
  isFilling: boolean;
  onSpin: (speed?: number) => void;
  onHistory: () => void;
  /** Given while there is no list, whose own Add button then stands here. */
  onAdd?: () => void;
}

/** The wheel with its Spin button. */
export function WheelStage({
  wheelId,
  slices,
  spin,
  isSpinning,
  isFilling,
  onSpin,
  onHistory,
  onAdd,
}: WheelStageProps): ReactElement {
  const { t } = useTranslation('wheel');
  const { top, bottom } = useSafeAreaInsets();
  const tallest = useWindowDimensions().height - top - bottom - HEIGHT_OF_THE_REST;
  const size = Math.floor(
    Math.min(
      useColumnWidth() - SIDE_MARGINS,
      MAX_SIZE,
      Math.max(tallest, MIN_SIZE) - (onAdd ? HEIGHT_OF_ADVICE : 0)
    )
  );
  const isReady = canSpin(slices.length);

  return (
    <View className="gap-3">
      <View>
        <DecisionWheel
          key={wheelId}
          slices={slices}
          size={size}
          spin={spin}
          onSpin={isReady && !spin && !isFilling ? onSpin : undefined}
        />
        <IconButton
          icon={History}
          label={t('history')}
          tone="ink"
          disabled={isSpinning}
          onPress={onHistory}
          className="absolute end-0 top-0"
        />
      </View>
      {!isReady && !isFilling && (
        <Text variant="label" role="status" className="text-center">
          {t('needsOptions', { min: MIN_SLICES })}
        </Text>
      )}
      {onAdd && <Button variant="secondary" icon={Plus} label={t('addOptions')} onPress={onAdd} />}
      {/* It stays enabled mid-spin, where a press does nothing, so that it keeps the keyboard's focus. */}
      <Button
        label={t(isSpinning ? 'spinning' : 'spin')}
        disabled={!isReady}
        busy={isFilling}
        onPress={onSpin}
      />
    </View>
  );
}
