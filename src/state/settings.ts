import * as v from 'valibot';

import { LANGUAGES } from '@/i18n';
import { valueFormat } from '@/lib/stored/format';

import { autosavedStore } from './slots';

export const LANGUAGE_CHOICES = [...LANGUAGES, 'device'] as const;
export const APPEARANCES = ['auto', 'light', 'dark'] as const;

const settingsSchema = v.object({
  language: v.picklist(LANGUAGE_CHOICES),
  appearance: v.picklist(APPEARANCES),
});

export const useSettings = autosavedStore<v.InferOutput<typeof settingsSchema>>(
  'settings',
  valueFormat(settingsSchema, { language: 'zh', appearance: 'auto' }),
  'storage.settingsNotSaved'
);

export const changeSettings = useSettings.setState;
