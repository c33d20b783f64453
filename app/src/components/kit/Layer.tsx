import { useId, type ReactElement } from 'react';

import { useLayerEntry } from '~/hooks/kit/layers';

import { LayerSurface, type LayerSurfaceProps } from './LayerSurface';
import { NoticeBar } from './NoticeBar';

/** What sheets and dialogs stand on: above the screen, and away while another screen is open. */
export function Layer({ children, ...surface }: Omit<LayerSurfaceProps, 'isShown'>): ReactElement {
  const id = useId();
  const isShown = useLayerEntry(id);
  return (
    <LayerSurface {...surface} isShown={isShown}>
      {children}
      <NoticeBar layerId={id} />
    </LayerSurface>
  );
}
