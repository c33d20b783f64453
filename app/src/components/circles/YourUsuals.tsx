import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { Skeleton } from '~/components/kit/Skeleton';
import { Text } from '~/components/kit/Text';
import { PickChips } from '~/components/picker/PickChips';
import { useUsuals } from '~/hooks/circles/useCircle';

import { UsualsSheet } from './UsualsSheet';

const SHOWN = 6;

export function YourUsuals({ circleId }: { circleId: string }): ReactElement {
  const { t } = useTranslation('circles');
  const { data: all, isPending } = useUsuals(circleId);
  const [isOpen, setOpen] = useState(false);
  const open = (): void => setOpen(true);
  const note = all?.usuals.length === 0 ? 'usuals.none' : all?.standIn && 'usuals.standsIn';
  return (
    <View>
      <SectionTitle
        title={t('usuals.yours')}
        action={
          <Button
            variant="text"
            className="-me-2"
            label={t('usuals.edit')}
            spokenLabel={t('usuals.editYours')}
            disabled={!all}
            onPress={open}
          />
        }
      />
      {isPending && <Skeleton rows={1} height={44} />}
      {all && <PickChips choices={all.usuals.slice(0, SHOWN)} onPick={open} />}
      {note && (
        <Text variant="small" tone="muted" className={note === 'usuals.none' ? '' : 'pt-2'}>
          {t(note)}
        </Text>
      )}
      {isOpen && all && <UsualsSheet {...{ circleId, all }} onClose={() => setOpen(false)} />}
    </View>
  );
}
