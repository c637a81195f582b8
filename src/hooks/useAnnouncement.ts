import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { plain } from '@/lib/text/notation';

/** Has a phone's screen reader say `text`. On the web, the element's live role does that. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(plain(text));
  }, [text]);
}
