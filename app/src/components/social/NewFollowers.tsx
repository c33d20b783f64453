import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '~/components/kit/ListRow';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import { useNewFollowerCount } from '~/hooks/social/useNewFollowers';

import { PeopleList } from './PeopleList';

/** Shows nothing while no follower waits to be accepted. */
export function NewFollowers(): ReactElement {
  const { t } = useTranslation(['social', 'shell']);
  const count = useNewFollowerCount();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {count > 0 && (
        <ListRow
          icon={UserPlus}
          title={t('shell:more.newFollowers', { count })}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet tall title={t('people.new-followers.title')} onClose={() => setOpen(false)}>
          <Text tone="muted">{t('people.new-followers.explained')}</Text>
          <PeopleList source={{ list: 'new-followers' }} />
        </Sheet>
      )}
    </>
  );
}
