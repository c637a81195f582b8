import { View } from 'react-native';

/** A view whose `transition` styles animate. In a browser any view's do. */
export const MotionView = View;

/** Styles that ease changes of transform and opacity. The page turns them off for reduced motion. */
export function useEasing(milliseconds: number): object {
  return { transitionProperty: 'transform, opacity', transitionDuration: `${milliseconds}ms` };
}
