import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';

import { usePalette } from '@/hooks/useTheme';
import type { Colour } from '@/theme';

import glyphs from '../../assets/fonts/icons.json';

export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, 'icons', require('../../assets/fonts/icons.ttf'));

interface Props {
  name: IconName;
  tone?: Colour;
  size?: number;
}

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, tone = 'ink', size = 20 }: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={palette[tone]} />
    </View>
  );
}
