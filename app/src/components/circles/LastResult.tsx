import type { GroupSummary } from '@meal-decider/core/groups/state';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FoodPicture } from '~/components/food/FoodPicture';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { ChoicePicture } from '~/components/wheel/ChoicePicture';
import { useNow } from '~/hooks/groups/useNow';
import { useTextRoom } from '~/hooks/kit/useTextRoom';
import { dotted } from '~/utils/dotted';
import { dayName } from '~/utils/groups/times';
import { whosePick } from '~/utils/groups/wording';

const CARD =
  'min-h-24 flex-row flex-wrap content-center items-center gap-3 rounded-card bg-ink p-4';

/** What a circle ate last, or before its first spin what to do. */
export function LastResult({
  spin,
  isAlone,
}: {
  spin?: GroupSummary;
  isAlone: boolean;
}): ReactElement {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const now = useNow();
  const room = useTextRoom(120);
  const result = spin?.result;
  const content = (
    <>
      <View className="gap-1.5" style={room}>
        <Text variant="small" tone="mutedOnDark">
          {result ? dotted(dayName(result.decidedAt, now), whosePick(result)) : t('noResults')}
        </Text>
        <Text variant="title" tone="onDark">
          {result?.choice.label ?? t(isAlone ? 'inviteFirst' : 'spinFirst')}
        </Text>
      </View>
      {result ? <ChoicePicture choice={result.choice} size={56} /> : <FoodPicture size={56} />}
    </>
  );
  if (!spin?.attended) return <View className={CARD}>{content}</View>;
  return (
    <Tappable className={CARD} onPress={() => navigation.navigate('Lobby', { code: spin.code })}>
      {content}
    </Tappable>
  );
}
