import { isStarter } from '@meal-decider/core/wheel/shelf';
import { canSpin } from '@meal-decider/core/wheel/spin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { AddOptionsSheet } from '~/components/wheel/AddOptionsSheet';
import { Confetti } from '~/components/wheel/Confetti';
import { GroupSpinButton } from '~/components/wheel/GroupSpinButton';
import { HistorySheet } from '~/components/wheel/HistorySheet';
import { OptionList } from '~/components/wheel/OptionList';
import { OptionSheet } from '~/components/wheel/OptionSheet';
import { ResultSheet } from '~/components/wheel/ResultSheet';
import { ShelfSheet } from '~/components/wheel/ShelfSheet';
import { StarterChoices } from '~/components/wheel/StarterChoices';
import { WheelStage } from '~/components/wheel/WheelStage';
import { WheelTitle } from '~/components/wheel/WheelTitle';
import { dismissNotice } from '~/hooks/kit/notices';
import { attempt, setAside } from '~/hooks/wheel/optionEdits';
import { useShelf, wheelName } from '~/hooks/wheel/useShelf';
import { useSoloSpin } from '~/hooks/wheel/useSoloSpin';
import { useStarters } from '~/hooks/wheel/useStarters';
import { useWheelOptions } from '~/hooks/wheel/useWheelOptions';
import { TabFrame } from '~/layouts/TabFrame';

export function WheelScreen(): ReactElement {
  const { t } = useTranslation('wheel');
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const shelf = useShelf();
  const { active } = shelf;
  const { options, slices, loading } = useWheelOptions(active.id);
  const { round, isSpinning, result, start, dismiss } = useSoloSpin(slices);
  const starters = useStarters();
  const [sheet, setSheet] = useState<'shelf' | 'add' | 'history'>();
  const [editingId, setEditingId] = useState<string>();

  const isFilling = shelf.loading || loading || starters.loading || starters.filling !== undefined;
  const isLocked = isSpinning || isFilling;
  const isEmpty = options.length === 0 && !shelf.loading && !loading;
  const editing = options.find(({ id }) => id === editingId);
  const closeSheet = (): void => setSheet(undefined);

  function spin(speed?: number): void {
    // An Undo left on screen would be a way to edit mid-spin.
    dismissNotice();
    scroller.current?.scrollTo({ y: 0, animated: false });
    start(speed);
  }

  return (
    <TabFrame
      scroll={false}
      title={
        <WheelTitle
          name={shelf.loading ? '' : wheelName(active)}
          isLocked={isLocked}
          onPress={() => setSheet('shelf')}
        />
      }
      action={<GroupSpinButton />}>
      <Animated.ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View className="gap-1 px-4 pb-6 pt-2">
          <StarterChoices
            accented={starters.filling ?? (isStarter(active.origin) ? active.origin : 'quickIdea')}
            isLocked={isLocked}
            onChoose={starters.fill}
          />
          <WheelStage
            wheelId={active.id}
            slices={round?.slices ?? slices}
            spin={round}
            isSpinning={isSpinning}
            isFilling={isFilling}
            onSpin={spin}
            onHistory={() => setSheet('history')}
            onAdd={isEmpty ? () => setSheet('add') : undefined}
          />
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
                    disabled={isLocked}
                    onPress={() => setSheet('add')}
                  />
                }
              />
              <OptionList
                options={options}
                isLocked={isSpinning}
                onEdit={setEditingId}
                scroller={scroller}
              />
            </View>
          )}
        </View>
      </Animated.ScrollView>

      {sheet === 'shelf' && <ShelfSheet onClose={closeSheet} />}
      {sheet === 'add' && <AddOptionsSheet wheel={active} options={options} onClose={closeSheet} />}
      {sheet === 'history' && <HistorySheet onClose={closeSheet} />}
      {editing && (
        <OptionSheet
          option={editing}
          index={options.indexOf(editing)}
          count={options.length}
          onClose={() => setEditingId(undefined)}
        />
      )}
      {result && (
        <ResultSheet
          choice={result.choice}
          caption={t('verdict')}
          onClose={dismiss}
          backdrop={<Confetti />}>
          <Button
            variant="outline"
            label={t('spinAgain')}
            disabled={!canSpin(slices.length)}
            onPress={spin}
          />
          <Button
            variant="outline"
            label={t('notTonight')}
            onPress={() => attempt(setAside(result).then(dismiss))}
          />
        </ResultSheet>
      )}
    </TabFrame>
  );
}
