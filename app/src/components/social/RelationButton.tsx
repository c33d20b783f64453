import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '~/components/kit/Button';
import { useRelationChange, type RelationChange } from '~/hooks/social/usePeople';

const LOOKS: Record<RelationChange, ButtonProps['variant']> = {
  follow: 'primary',
  accept: 'primary',
  unfollow: 'outline',
  unblock: 'outline',
  remove: 'outline',
  block: 'text',
};

interface RelationButtonProps {
  change: RelationChange;
  handle: string;
  className?: string;
}

export function RelationButton({ change, handle, className }: RelationButtonProps): ReactElement {
  const { t } = useTranslation('social');
  const { mutate, isPending } = useRelationChange(handle);
  const label = t(`relations.${change}.label`);
  return (
    <Button
      compact
      className={className}
      variant={LOOKS[change]}
      label={label}
      spokenLabel={`${label} @${handle}`}
      busy={isPending}
      onPress={() => mutate(change)}
    />
  );
}
