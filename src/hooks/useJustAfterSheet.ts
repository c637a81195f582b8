import { useEffect, useState } from 'react';

import { useToast } from '@/state/toast';

const DOUBLE_TAP_MS = 250;

/** True while the second half of a double tap on a sheet's button could land on what lay under it. */
export function useJustAfterSheet(): boolean {
  const [isJustAfter, setJustAfter] = useState(false);
  useEffect(
    () =>
      useToast.subscribe(({ openSheets }, before) => {
        if (openSheets >= before.openSheets) return;
        setJustAfter(true);
        setTimeout(() => setJustAfter(false), DOUBLE_TAP_MS);
      }),
    []
  );
  return isJustAfter;
}
