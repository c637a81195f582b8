import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../stored/store';
import { assertDurable } from './durability';

const mmkv = createMMKV({ id: 'traystep' });

export const storage: KeyValueStore = {
  get: (key) => mmkv.getString(key) ?? null,
  set(key, value) {
    assertDurable();
    mmkv.set(key, value);
  },
  delete: (key) => void mmkv.remove(key),
};
