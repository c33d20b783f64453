import { isStarter } from '@meal-decider/core/wheel/wheel-list';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { AddOptionsSheet } from '~/components/wheel/AddOptionsSheet';
import { GroupSpinButton } from '~/components/wheel/GroupSpinButton';
import { HistorySheet } from '~/components/wheel/HistorySheet';
import { OptionList } from '~/components/wheel/OptionList';
import { OptionSheet } from '~/components/wheel/OptionSheet';
import { WheelsSheet } from '~/components/wheel/WheelsSheet';
import { StarterChoices } from '~/components/wheel/StarterChoices';
import { SoloWheel } from '~/components/wheel/SoloWheel';
import { WheelTitle } from '~/components/wheel/WheelTitle';
import { useWheels, wheelName } from '~/hooks/wheel/useWheels';
import { useStarters } from '~/hooks/wheel/useStarters';
import { useWheelOptions } from '~/hooks/wheel/useWheelOptions';
import { TabFrame } from '~/layouts/TabFrame';

export function WheelScreen(): ReactElement {
  const { t } = useTranslation('wheel');
  const scroller = useRef<ScrollView>(null);
  const wheels = useWheels();
  const { active } = wheels;
  const { options, slices, loading } = useWheelOptions(active.id);
  const starters = useStarters();
  const [sheet, setSheet] = useState<'wheels' | 'add' | 'history'>();
  const [editingId, setEditingId] = useState<string>();

  const isFilling = wheels.loading || loading || starters.loading || starters.filling !== undefined;
  const isEmpty = options.length === 0 && !wheels.loading && !loading;
  const editing = options.find(({ id }) => id === editingId);
  const closeSheet = (): void => setSheet(undefined);

  return (
    <TabFrame
      scroll={false}
      title={
        <WheelTitle
          name={wheels.loading ? '' : wheelName(active)}
          isLocked={isFilling}
          onPress={() => setSheet('wheels')}
        />
      }
      action={<GroupSpinButton />}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View className="gap-1 px-4 pb-6 pt-2">
          <StarterChoices
            accented={starters.filling ?? (isStarter(active.origin) ? active.origin : 'quickIdea')}
            isLocked={isFilling}
            onChoose={starters.fill}
          />
          <SoloWheel
            key={active.id}
            name={wheelName(active)}
            slices={slices}
            isFilling={isFilling}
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
                    disabled={isFilling}
                    onPress={() => setSheet('add')}
                  />
                }
              />
              <OptionList options={options} onEdit={setEditingId} scroller={scroller} />
            </View>
          )}
        </View>
      </ScrollView>

      {sheet === 'wheels' && <WheelsSheet onClose={closeSheet} />}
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
    </TabFrame>
  );
}
