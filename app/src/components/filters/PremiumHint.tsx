import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '~/components/kit/Button';

/** Says what Premium would add to a filter. */
export function PremiumHint(button: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return <Button variant="text" icon={Crown} className="max-w-full self-start" {...button} />;
}
