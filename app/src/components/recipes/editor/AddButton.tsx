import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '~/components/kit/Button';

/** Ends one of the editor's lists. */
export function AddButton(button: ButtonProps): ReactElement {
  return <Button variant="text" icon={Plus} className="max-w-full self-start" {...button} />;
}
