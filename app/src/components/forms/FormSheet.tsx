import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { Sheet } from '~/components/kit/Sheet';
import { askToDiscard } from '~/hooks/kit/useDiscardGuard';

interface FormSheetProps {
  title: string;
  state: { isDirty: boolean; isSubmitting: boolean };
  failure: unknown;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with Save, which asks before typing is thrown away. */
export function FormSheet(props: FormSheetProps): ReactElement {
  const { title, state, failure, onSave, onClose, children } = props;
  const { isDirty, isSubmitting } = state;
  const { t } = useTranslation('kit');
  const close = async (): Promise<void> => {
    if (!isDirty || (await askToDiscard())) onClose();
  };
  const footer = (
    <>
      <ActionFailure error={failure} />
      <Button label={t('save')} busy={isSubmitting} onPress={onSave} />
    </>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {children}
    </Sheet>
  );
}
