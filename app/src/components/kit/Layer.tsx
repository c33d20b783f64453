import { useId, type ReactElement } from 'react';

import { LayerContext, useLayerEntry } from '~/hooks/kit/layers';

import { FloatingNotice } from './FloatingNotice';
import { LayerSurface, type LayerSurfaceProps } from './LayerSurface';

/** What sheets and dialogs stand on: above the screen, and away while another screen is open. */
export function Layer({ children, ...surface }: Omit<LayerSurfaceProps, 'isShown'>): ReactElement {
  const id = useId();
  const isShown = useLayerEntry(id);
  return (
    <LayerSurface {...surface} isShown={isShown}>
      <LayerContext value={id}>
        {children}
        <FloatingNotice />
      </LayerContext>
    </LayerSurface>
  );
}
