import { useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/plot/scene';
import { OUTLINE, SPACE } from '@/theme';

/** What the page's and the card's edges take from a chart's width. */
export const CHART_INSET = 2 * (SPACE.base + OUTLINE + SPACE.tight);

/** The inside of a chart's card on a phone, so that the first paint there is already right. */
function likelySize(): Size {
  const side = Math.min(Dimensions.get('window').width - CHART_INSET, 480);
  return { width: side, height: side };
}

/** The size of the view that takes the returned `onLayout`. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(likelySize);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that lies under another measures as nothing.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, onLayout];
}
