import { newCircleSchema } from '@meal-decider/core/circles/requests';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LineForm } from '~/components/forms/LineForm';
import { Sheet } from '~/components/kit/Sheet';

interface CircleNameSheetProps {
  title: string;
  name?: string;
  action: string;
  onSubmit: (name: string) => Promise<unknown>;
  children?: ReactNode;
  onClose: () => void;
}

export function CircleNameSheet(props: CircleNameSheetProps): ReactElement {
  const { title, name = '', action, onSubmit, children, onClose } = props;
  const { t } = useTranslation('circles');
  const [draft, setDraft] = useState(name);
  return (
    <Sheet title={title} opensKeyboard hasDraft={draft.trim() !== name} onClose={onClose}>
      {children}
      <LineForm
        autoFocus
        label={t('name')}
        placeholder={t('nameExample')}
        schema={newCircleSchema.shape.name}
        value={draft}
        onChange={setDraft}
        action={action}
        onSubmit={(typed) => onSubmit(typed).then(onClose)}
      />
    </Sheet>
  );
}
