import type { Tip } from '@meal-decider/core/places/tips';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { ListRow } from '~/components/kit/ListRow';
import { Text } from '~/components/kit/Text';
import { OpenablePhoto } from '~/components/photos/OpenablePhoto';
import { usePriceSigns } from '~/hooks/places/usePriceSigns';
import { useOpenPerson } from '~/hooks/social/useOpenPerson';
import { radii } from '~/theme/tokens';
import { dotted } from '~/utils/dotted';
import { dateOf } from '~/utils/moments';

/** A tip under its author, whose row leads to their profile and so to following or blocking. */
export function TipEntry({ tip, actions }: { tip: Tip; actions: ReactNode }): ReactElement {
  const { t } = useTranslation('places');
  const priceSigns = usePriceSigns();
  const openPerson = useOpenPerson();
  const { author } = tip;
  const name = author?.displayName ?? t('tips.sampleAuthor');
  const facts = dotted(
    tip.rating !== null && t('outOfTen', { rating: tip.rating }),
    tip.price && priceSigns(tip.price),
    tip.createdAt && dateOf(tip.createdAt)
  );
  return (
    <View className="gap-1 border-b border-line pb-3 pt-1">
      <ListRow
        last
        title={name}
        detail={facts}
        leading={<Avatar name={name} photoUrl={author?.avatarUrl} />}
        trailing={actions}
        onPress={author ? () => openPerson(author.handle) : undefined}
      />
      {tip.text ? <Text>{tip.text}</Text> : null}
      {tip.photoUrl && (
        <View className="items-start pt-1">
          <OpenablePhoto
            small
            url={tip.photoUrl}
            alt={t('tips.photo', { name })}
            style={{ width: 160, height: 120, borderRadius: radii.field }}
          />
        </View>
      )}
    </View>
  );
}
