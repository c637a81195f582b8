import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { Feedback } from './haptics';

function play(feedback: Feedback): Promise<void> {
  const isSelection = feedback === 'select';
  // Android's view feedback needs no VIBRATE permission, and these two exist on every version.
  if (Platform.OS === 'android') {
    const { Clock_Tick, Context_Click } = Haptics.AndroidHaptics;
    return Haptics.performAndroidHapticsAsync(isSelection ? Clock_Tick : Context_Click);
  }
  return isSelection
    ? Haptics.selectionAsync()
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

/** A phone that cannot give feedback just goes without. */
export function feel(feedback: Feedback): void {
  play(feedback).catch(() => {});
}
