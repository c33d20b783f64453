import type { CircleState } from '@meal-decider/core/circles/state';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { Text } from '~/components/kit/Text';
import { useNewCircle } from '~/hooks/circles/useCircle';

import { CircleNameSheet } from './CircleNameSheet';
import { CircleRows } from './CircleRows';

function NewCircleSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('circles');
  const creating = useNewCircle();
  return (
    <CircleNameSheet
      title={t('new')}
      action={t('create')}
      onSubmit={(name) => creating.mutateAsync({ name })}
      onClose={onClose}>
      <Text variant="small" tone="muted">
        {t('about')}
      </Text>
    </CircleNameSheet>
  );
}

export function YourCircles({ circles }: { circles: CircleState[] }): ReactElement {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const [isMaking, setMaking] = useState(false);
  return (
    <View>
      <SectionTitle
        title={t('yours')}
        action={
          <Button
            variant="text"
            className="-me-2"
            icon={Plus}
            label={t('new')}
            onPress={() => setMaking(true)}
          />
        }
      />
      <CircleRows circles={circles} onOpen={(id) => navigation.navigate('Circle', { id })} />
      {circles.length === 0 && (
        <Text variant="small" tone="muted">
          {t('about')}
        </Text>
      )}
      {isMaking && <NewCircleSheet onClose={() => setMaking(false)} />}
    </View>
  );
}
