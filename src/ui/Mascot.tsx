import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/useTheme';

import { MASCOT_SHAPES, MASCOT_STROKE } from './mascotShapes';

export function Mascot({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-18 -20 160 160">
        <Circle cx={62} cy={60} r={77} fill={palette.selection} {...MASCOT_STROKE} />
        {MASCOT_SHAPES.map((shape) => (
          <Path key={shape.d} {...shape} {...MASCOT_STROKE} />
        ))}
      </Svg>
    </View>
  );
}
