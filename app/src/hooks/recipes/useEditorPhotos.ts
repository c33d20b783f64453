import { useCallback, useEffect, useRef } from 'react';

import { discardPhoto, usePhotoPicker } from '~/hooks/photos/usePhotoPicker';

export interface EditorPhotos {
  pick(): Promise<string | null>;
  isPicking: boolean;
  /** Names the photos that the saved recipe holds. */
  keep(urls: string[]): void;
}

/** Picks photos, and removes from the device those that no saved recipe took. */
export function useEditorPhotos(): EditorPhotos {
  const { pick, isPicking } = usePhotoPicker();
  const loose = useRef(new Set<string>());
  useEffect(() => {
    const urls = loose.current;
    return () => urls.forEach((url) => void discardPhoto(url));
  }, []);
  return {
    isPicking,
    async pick() {
      const url = await pick();
      if (url) loose.current.add(url);
      return url;
    },
    keep: useCallback((urls) => urls.forEach((url) => loose.current.delete(url)), []),
  };
}
