import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLateCode } from '~/hooks/kit/useLateCode';
import { useIsSpinning } from '~/hooks/wheel/useIsSpinning';

import type { FlickAreaProps } from './FlickArea';

const loadFlicking = (): Promise<typeof import('./FlickArea')> => import('./FlickArea');

/** Takes a tap at once, and a flick as soon as the gesture libraries have arrived. */
export function TouchableFace(props: FlickAreaProps): ReactElement {
  const { onSpin, children } = props;
  const isSpinning = useIsSpinning();
  const flicking = useLateCode(loadFlicking, onSpin !== undefined && !isSpinning);
  if (flicking) return <flicking.FlickArea {...props} />;
  return <View {...{ onClick: () => onSpin?.() }}>{children}</View>;
}
