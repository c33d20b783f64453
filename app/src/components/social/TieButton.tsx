import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '~/components/kit/Button';
import { useTieChange, type TieChange } from '~/hooks/social/usePeople';

const LOOKS: Record<TieChange, ButtonProps['variant']> = {
  follow: 'primary',
  unfollow: 'outline',
  unblock: 'outline',
  remove: 'outline',
  block: 'text',
};

interface TieButtonProps {
  change: TieChange;
  handle: string;
  className?: string;
}

export function TieButton({ change, handle, className }: TieButtonProps): ReactElement {
  const { t } = useTranslation('social');
  const { mutate, isPending } = useTieChange(handle);
  const label = t(`ties.${change}.label`);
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
