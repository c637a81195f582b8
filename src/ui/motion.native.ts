import Animated, { useReducedMotion } from 'react-native-reanimated';

export const MotionView = Animated.View;

export function useEasing(milliseconds: number): object {
  if (useReducedMotion()) return {};
  return { transitionProperty: ['transform', 'opacity'], transitionDuration: milliseconds };
}
