import { useEffect } from 'react';

import { discardPhoto } from './usePhotoPicker';

/** Frees the device's copy of a form's photo once it is replaced, or the form is sent or left. */
export function useDraftPhoto(url: string | null | undefined): void {
  useEffect(() => (url ? () => void discardPhoto(url) : undefined), [url]);
}
