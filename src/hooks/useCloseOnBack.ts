import { useEffect, useEffectEvent } from 'react';

/**
 * An open sheet stands on a copy of the page's history entry, so the browser's Back leaves only the
 * copy. A sheet that closes another way leaves the copy in place for the next sheet, because going
 * back then would race with whatever navigation its button started.
 */
let copyOf: string | null = null;
let closeSheet: (() => void) | null = null;

/** Time for the router to rewrite the address, if the move back was its own. */
const ROUTER_MS = 100;

function onLeavingCopy(event: PopStateEvent): void {
  const address = copyOf;
  copyOf = null;
  if (closeSheet && location.href === address) {
    // The router would rebuild the screen under the sheet, and lose its place.
    event.stopImmediatePropagation();
    return closeSheet();
  }
  // With no sheet to close, the user meant to leave the page.
  const isStillThere = () => !copyOf && location.href === address && !history.state?.isCopy;
  setTimeout(() => isStillThere() && history.back(), ROUTER_MS);
}

/** To be called at launch: listeners run in the order they were added, and the router's comes next. */
export function listenForBack(): void {
  window.addEventListener('popstate', onLeavingCopy);
}

export function useCloseOnBack(onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!history.state?.isCopy) history.pushState({ ...history.state, isCopy: true }, '');
    copyOf = location.href;
    closeSheet = () => close();
    return () => {
      closeSheet = null;
    };
  }, []);
}
