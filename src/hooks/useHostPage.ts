import { useEffect, useLayoutEffect } from 'react';

import { PALETTES, type Scheme } from '@/theme';

import { listenForBack } from './useCloseOnBack';
import { useLanguage, useTranslate } from './useTranslate';

/**
 * Keeps what surrounds the app in step with it, and says when the app may draw. The page loads its
 * own fonts, so that is at once.
 */
export function useHostPage(scheme: Scheme): boolean {
  const language = useLanguage();
  const t = useTranslate();

  useEffect(() => {
    document.documentElement.lang = language === 'zh' ? 'zh-CN' : 'en';
    document.title = t('common.pageTitle');
  }, [language, t]);

  useEffect(() => {
    const { page } = PALETTES[scheme];
    Object.assign(document.documentElement.style, { colorScheme: scheme, background: page });
    document.querySelector('meta[name="theme-color"]')?.setAttribute('content', page);
  }, [scheme]);

  useEffect(() => {
    // Plain http has no service workers. The app then works, but needs the network to start.
    const script = `${process.env.EXPO_BASE_URL ?? ''}/sw.js`;
    if (!__DEV__) navigator.serviceWorker?.register(script).catch(() => {});
  }, []);

  useLayoutEffect(() => listenForBack(), []);

  return true;
}
