import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { PALETTES, type Scheme } from '@/theme';
import { FONT_FILES } from '@/ui/typeface.native';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts are in, and keeps the root view in the page's colour. */
export function useHostPage(scheme: Scheme): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  const isReady = loaded || error !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].page);
  }, [scheme]);

  return isReady;
}
