import type { ListedOption } from '@meal-decider/core/wheel/options';
import { canSpin, MIN_SLICES } from '@meal-decider/core/wheel/spin';
import { FIRST_FOODS } from '@meal-decider/core/wheel/starters';
import type { ListedWheel } from '@meal-decider/core/wheel/wheel-list';
import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stage } from '~/components/stage/Stage';
import { Button } from '~/components/kit/Button';
import { IconButton } from '~/components/kit/IconButton';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { addOptions, setAside } from '~/hooks/wheel/optionEdits';
import { useSoloSpin } from '~/hooks/wheel/useSoloSpin';
import { wheelName } from '~/hooks/wheel/useWheels';
import { useColumnWidth } from '~/theme/sizes';

import { DecisionWheel } from './DecisionWheel';
import { ResultActions } from './ResultActions';

const MIN_SIZE = 250;
/** What the advice and the Add button of an empty wheel take. */
const HEIGHT_OF_ADVICE = 120;
const MAX_SIZE = 380;
const SIDE_MARGINS = 40;
/** The header, the chips, the Spin button and the tab bar, which share the first screenful. */
const HEIGHT_OF_THE_REST = 310;

interface SoloWheelProps {
  wheel: ListedWheel;
  slices: ListedOption[];
  /** Whether the wheel is about to be replaced. */
  isFilling: boolean;
  /** What a card above it takes of the first screenful. */
  heightTaken: number;
  onStart: () => void;
  onHistory: () => void;
  /** Given while there is no list, whose own Add button then stands here. */
  onAdd?: () => void;
}

/** The Wheel tab's wheel and its Spin button. The spin is kept here, so that a tap renders little. */
export function SoloWheel({
  wheel,
  onStart,
  slices,
  isFilling,
  heightTaken,
  onHistory,
  onAdd,
}: SoloWheelProps): ReactElement {
  const { t } = useTranslation('wheel');
  const { top, bottom } = useSafeAreaInsets();
  const tallest = useWindowDimensions().height - top - bottom - heightTaken - HEIGHT_OF_THE_REST;
  const size = Math.floor(
    Math.min(
      useColumnWidth() - SIDE_MARGINS,
      MAX_SIZE,
      Math.max(tallest, MIN_SIZE) - (onAdd ? HEIGHT_OF_ADVICE : 0)
    )
  );
  const isReady = canSpin(slices.length);
  const navigation = useNavigation();
  const { round, dismiss, ...spin } = useSoloSpin<ListedOption>(wheel.id);
  // Erasing empties the wheel, and its spin must not outlive it.
  if (round && slices.length === 0) dismiss();
  // This wheel sets off at once, and the stage, which takes longer to draw, then covers it.
  const isStaged = useDeferredValue(round !== null) && round !== null;

  function start(speed?: number): void {
    onStart();
    spin.start(slices, speed);
  }
  const fillWithFirstFoods = (): Promise<unknown> =>
    addOptions(
      wheel.id,
      FIRST_FOODS.map((label) => ({ kind: 'text', label }))
    );

  return (
    <View className="gap-3">
      <View>
        <DecisionWheel
          slices={round?.slices ?? slices}
          size={size}
          spin={round}
          isCovered={isStaged}
          onSpin={isReady && !isFilling ? start : undefined}
        />
        {onAdd && (
          <Tappable
            aria-label={t('startWith', { labels: FIRST_FOODS.join(', ') })}
            onPress={fillWithFirstFoods}
            className="absolute bottom-0 self-center rounded-full"
            style={{ width: size, height: size }}
          />
        )}
        <IconButton
          icon={History}
          label={t('history')}
          tone="ink"
          onPress={onHistory}
          className="absolute end-0 top-0"
        />
      </View>
      {!isReady && !isFilling && (
        <View>
          <Text variant="label" role="status" className="text-center">
            {t('needsOptions', { min: MIN_SLICES })}
          </Text>
          {onAdd && (
            <Text variant="small" tone="muted" className="text-center">
              {t('orTapWheel')}
            </Text>
          )}
        </View>
      )}
      {onAdd && <Button variant="secondary" icon={Plus} label={t('addOptions')} onPress={onAdd} />}
      <Button label={t('spin')} disabled={!isReady} busy={isFilling} onPress={start} />
      <Button
        variant="text"
        icon={Smartphone}
        label={t('passThePhone.title')}
        className="-my-1.5 self-center"
        onPress={() => navigation.navigate('PassThePhone')}
      />
      {isStaged && (
        <Stage
          title={wheelName(wheel)}
          slices={round.slices}
          spin={round}
          verdict={{ choice: round.won.choice, caption: t('verdict') }}
          onClose={dismiss}>
          <ResultActions choice={round.won.choice} resultId={round.id}>
            <Button variant="outline" label={t('spinAgain')} disabled={!isReady} onPress={start} />
            <Button
              variant="outline"
              label={t('notTonight')}
              onPress={() => setAside(round.won).then(dismiss)}
            />
          </ResultActions>
        </Stage>
      )}
    </View>
  );
}
