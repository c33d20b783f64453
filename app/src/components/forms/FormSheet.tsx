import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { Sheet } from '~/components/kit/Sheet';

interface FormSheetProps {
  title: string;
  state: { isDirty: boolean; isSubmitting: boolean };
  failure: unknown;
  opensKeyboard?: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with Save, which asks before typing is thrown away. */
export function FormSheet(props: FormSheetProps): ReactElement {
  const { state, failure, onSave, children, ...sheet } = props;
  const { isDirty, isSubmitting } = state;
  const { t } = useTranslation('kit');
  const footer = (
    <>
      <ActionFailure error={failure} />
      <Button label={t('save')} busy={isSubmitting} onPress={onSave} />
    </>
  );
  return (
    <Sheet {...sheet} hasDraft={isDirty} footer={footer}>
      {children}
    </Sheet>
  );
}
