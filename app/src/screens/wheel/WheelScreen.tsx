import type { ListedOption } from '@meal-decider/core/wheel/options';
import { isStarter } from '@meal-decider/core/wheel/wheel-list';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { deferred } from '~/components/kit/deferred';
import { TonightSlot } from '~/components/tonight/TonightSlot';
import { AddOptionsSheet } from '~/components/wheel/AddOptionsSheet';
import { GroupSpinButton } from '~/components/wheel/GroupSpinButton';
import { OptionList } from '~/components/wheel/OptionList';
import { OptionSheet } from '~/components/wheel/OptionSheet';
import { WheelsSheet } from '~/components/wheel/WheelsSheet';
import { StarterChoices } from '~/components/wheel/StarterChoices';
import { SoloWheel } from '~/components/wheel/SoloWheel';
import { WheelTitle } from '~/components/wheel/WheelTitle';
import { useWheels, wheelName } from '~/hooks/wheel/useWheels';
import { useStarters } from '~/hooks/wheel/useStarters';
import { useFreshSuggestions } from '~/hooks/wheel/useFreshSuggestions';
import { useWheelOptions } from '~/hooks/wheel/useWheelOptions';
import { TabFrame } from '~/layouts/TabFrame';
import { MIN_TARGET } from '~/theme/tokens';

const HistorySheet = deferred(
  async () => (await import('~/components/wheel/HistorySheet')).HistorySheet,
  null
);
const NoPlacesSheet = deferred(
  async () => (await import('~/components/wheel/NoPlacesSheet')).NoPlacesSheet,
  null
);

export function WheelScreen(): ReactElement {
  const { t } = useTranslation('wheel');
  const scroller = useRef<ScrollView>(null);
  const wheels = useWheels();
  const { active } = wheels;
  const { options, slices, loading } = useWheelOptions(active.id);
  const starters = useStarters();
  const [sheet, setSheet] = useState<'wheels' | 'add' | 'history'>();
  const [opened, setOpened] = useState<ListedOption>();
  const [cardHeight, setCardHeight] = useState(0);

  const isFilling = wheels.loading || loading || starters.isFilling;
  const isEmpty = options.length === 0 && !wheels.loading && !loading;
  // Its sheet stays open, with what was typed, if another device deletes it.
  const editing = options.find(({ id }) => id === opened?.id) ?? opened;
  const closeSheet = (): void => setSheet(undefined);
  useFreshSuggestions();

  // Places that came late would swap the wheel under whatever the person has gone on to do.
  function openSheet(name: typeof sheet): void {
    starters.cancel();
    setSheet(name);
  }
  function edit(id: string): void {
    starters.cancel();
    setOpened(options.find((option) => option.id === id));
  }

  // They give their place above the wheel to the Tonight card.
  const starterChoices = (
    <StarterChoices
      open={isStarter(active.origin) ? active.origin : undefined}
      isLocating={starters.isLocating}
      onCancel={starters.cancel}
      isLocked={isFilling}
      onChoose={starters.fill}
    />
  );

  return (
    <TabFrame
      scroll={false}
      title={
        <WheelTitle
          name={wheels.loading ? '' : wheelName(active)}
          isLocked={isFilling}
          onPress={() => openSheet('wheels')}
        />
      }
      action={<GroupSpinButton />}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View className="gap-1 px-4 pb-6 pt-1">
          <View onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}>
            <TonightSlot />
          </View>
          {cardHeight === 0 && starterChoices}
          <SoloWheel
            key={active.id}
            wheel={active}
            onStart={starters.cancel}
            slices={slices}
            isFilling={isFilling}
            heightTaken={Math.max(0, cardHeight - MIN_TARGET)}
            onHistory={() => openSheet('history')}
            onAdd={isEmpty ? () => openSheet('add') : undefined}
          />
          {cardHeight > 0 && <View className="pt-2">{starterChoices}</View>}
          {options.length > 0 && (
            <View>
              <SectionTitle
                title={t(slices.length < options.length ? 'optionsOn' : 'options', {
                  count: options.length,
                  on: slices.length,
                })}
                action={
                  <Button
                    variant="text"
                    icon={Plus}
                    label={t('add')}
                    spokenLabel={t('addOptions')}
                    disabled={isFilling}
                    onPress={() => openSheet('add')}
                  />
                }
              />
              <OptionList options={options} onEdit={edit} scroller={scroller} />
            </View>
          )}
        </View>
      </ScrollView>

      {sheet === 'wheels' && <WheelsSheet onClose={closeSheet} />}
      {sheet === 'add' && <AddOptionsSheet wheel={active} options={options} onClose={closeSheet} />}
      {sheet === 'history' && <HistorySheet onClose={closeSheet} />}
      {starters.foundNoPlaces && (
        <NoPlacesSheet onSample={starters.fillWithSample} onClose={starters.cancel} />
      )}
      {editing && (
        <OptionSheet
          option={editing}
          index={options.indexOf(editing)}
          count={options.length}
          onClose={() => setOpened(undefined)}
        />
      )}
    </TabFrame>
  );
}
