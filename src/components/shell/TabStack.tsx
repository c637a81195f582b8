import { Stack } from 'expo-router';

import { usePalette } from '@/hooks/useTheme';

/** The screens inside one tab. Each draws its own header. */
export function TabStack() {
  const { page } = usePalette();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }} />;
}
