import { startTransition, useEffect, useState } from 'react';

import { loadLate } from '~/utils/loadLate';

/**
 * The result of an `import()` that improves a part which already works without it. Swapping that
 * part is work, so it happens only while `isWanted`.
 */
export function useLateCode<Code>(load: () => Promise<Code>, isWanted: boolean): Code | undefined {
  const [code, setCode] = useState<Code>();
  useEffect(() => {
    if (!isWanted) return;
    let isStillWanted = true;
    loadLate(load).then(
      (loaded) => isStillWanted && startTransition(() => setCode(loaded)),
      // Offline before it was ever fetched, the plain part stays.
      () => undefined
    );
    return () => {
      isStillWanted = false;
    };
  }, [load, isWanted]);
  return code;
}
