import { useEffect, useId, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type { LayerSurfaceProps } from './LayerSurface';

// The web's Modal keeps the keyboard's focus inside it and closes on Escape.
export function LayerSurface({
  label,
  isShown,
  onClose,
  children,
}: LayerSurfaceProps): ReactElement {
  const id = useId();
  const ownField = useRef<HTMLElement | null | undefined>(null);
  // A layer that this one replaces hands the focus back to its opener, between these two effects.
  useLayoutEffect(() => {
    ownField.current = document.getElementById(id)?.querySelector<HTMLElement>(':focus');
  }, [id]);
  useEffect(() => ownField.current?.focus(), []);

  return (
    <Modal id={id} transparent visible={isShown} aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
