import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { themedStyles } from '@/hooks/useTheme';
import { MOTION_MS, RADIUS, SPACE } from '@/theme';

import { Icon } from './Icon';
import { Shifted } from './Shifted';

const SWIPE = { start: 12, enough: 56, most: 120 };

interface Props {
  onSwipe: () => void;
  /** `isSwiping` lets the row ignore the click that a browser sends at the end of a mouse drag. */
  children: (isSwiping: boolean) => ReactNode;
}

/** A row that slides left over a bin, and springs back. */
export function SwipeToDelete({ onSwipe, children }: Props) {
  const styles = useStyles();
  const [shift, setShift] = useState<number | null>(null);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId('swipe')
    .activeOffsetX(-SWIPE.start)
    .failOffsetY([-SWIPE.start, SWIPE.start])
    .onUpdate(({ translationX }) => setShift(Math.max(Math.min(translationX, 0), -SWIPE.most)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX <= -SWIPE.enough) onSwipe();
      setTimeout(() => setShift(null));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {shift !== null && (
          <View style={styles.bin}>
            <Icon name="trash-2" tone="error" size={24} />
          </View>
        )}
        <Shifted x={shift ?? 0} ms={shift === null ? MOTION_MS.enter : 0}>
          {children(shift !== null)}
        </Shifted>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  bin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.wide,
    borderRadius: RADIUS.button,
    backgroundColor: palette.errorFill,
  },
}));
