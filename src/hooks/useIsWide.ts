import { useWindowDimensions } from 'react-native';

/** Whether to use the rail and two columns: from 900 px, and on a phone held sideways. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 900 || (width >= 700 && height < 500);
}
