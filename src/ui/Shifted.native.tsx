import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

import type { ShiftedProps } from './Shifted';

export function Shifted({ x = 0, y = 0, ms, style, ...rest }: ShiftedProps) {
  const [place] = useState(() => new Animated.ValueXY({ x, y }, { useNativeDriver: true }));
  const target = useRef({ x, y });

  useEffect(() => {
    if (target.current.x === x && target.current.y === y) return;
    target.current = { x, y };
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      const duration = isReduced ? 0 : ms;
      Animated.timing(place, { toValue: target.current, duration, useNativeDriver: true }).start();
    });
  }, [place, x, y, ms]);

  return <Animated.View {...rest} style={[style, { transform: place.getTranslateTransform() }]} />;
}
