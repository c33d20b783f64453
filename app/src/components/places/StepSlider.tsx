import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '~/components/kit/Card';
import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';
import { colors, MIN_TARGET } from '~/theme/tokens';

interface StepSliderProps {
  title: string;
  steps: readonly number[];
  value: number;
  describe: (value: number) => string;
  onChange: (value: number) => void;
}

/** A slider for thumbs, with buttons and a spoken value for keyboards and screen readers. */
export function StepSlider({
  title,
  steps,
  value,
  describe,
  onChange,
}: StepSliderProps): ReactElement {
  const { t } = useTranslation('places');
  const index = steps.indexOf(value);
  const last = steps.length - 1;
  const stepTo = (next: number): void => onChange(steps[Math.round(next)] ?? value);
  const what = title.toLowerCase();
  return (
    <View>
      <SectionTitle
        title={title}
        action={
          <Text variant="strong" aria-live="polite">
            {describe(value)}
          </Text>
        }
      />
      <View className="flex-row items-center gap-1">
        <IconButton
          icon={Minus}
          tone="ink"
          label={t('filters.less', { what })}
          disabled={index <= 0}
          onPress={() => stepTo(index - 1)}
        />
        <View aria-hidden className="flex-1">
          <Slider
            style={{ height: MIN_TARGET }}
            minimumValue={0}
            maximumValue={last}
            step={1}
            value={index}
            onValueChange={stepTo}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.line}
            thumbTintColor={colors.primary}
          />
        </View>
        <IconButton
          icon={Plus}
          tone="ink"
          label={t('filters.more', { what })}
          disabled={index >= last}
          onPress={() => stepTo(index + 1)}
        />
      </View>
    </View>
  );
}
