import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { LayerSurfaceProps } from './LayerSurface';

// The web's Modal keeps the keyboard's focus inside it and closes on Escape.
export function LayerSurface({
  label,
  isShown,
  onClose,
  children,
}: LayerSurfaceProps): ReactElement {
  return (
    <Modal transparent visible={isShown} aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
