import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';

import { useQuestion } from '~/hooks/kit/questions';
import { COLUMN_WIDTH, radii } from '~/theme/tokens';

import { Button } from './Button';
import { Layer } from './Layer';
import { Text } from './Text';

/** Shows the oldest question raised by `ask` or `inform`. */
export function QuestionDialog(): ReactElement | null {
  const { t } = useTranslation('kit');
  const question = useQuestion();
  if (!question) return null;
  const { title, message, yes, no, answer } = question;
  const decline = (): void => answer(false);
  return (
    <Layer label={title} onClose={decline}>
      <Dialog
        visible
        onDismiss={decline}
        style={{
          alignSelf: 'center',
          width: '88%',
          maxWidth: COLUMN_WIDTH - 64,
          maxHeight: '90%',
          borderRadius: radii.sheet,
        }}>
        <ScrollView contentContainerClassName="gap-3 px-6 pb-6">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text tone="mutedOnTint">{message}</Text> : null}
          <Button className="mt-2" label={yes ?? t('ok')} onPress={() => answer(true)} />
          {yes ? <Button variant="secondary" label={no ?? t('cancel')} onPress={decline} /> : null}
        </ScrollView>
      </Dialog>
    </Layer>
  );
}
