import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import { SceneView } from '@/components/plot/SceneView';
import type { Scene } from '@/lib/plot/scene';
import { PALETTES, PAPER } from '@/theme';

import type { PngMaker } from './usePng';

/**
 * iOS does not scale a drawing to a size asked of `toDataURL`. So the scene is laid out unseen at
 * full size, and captured at the screen's own pixel density.
 */
export function usePng(scene: Scene): PngMaker {
  const svg = useRef<Svg>(null);
  const { width, height } = scene;
  return {
    easel: (
      <View aria-hidden style={[styles.easel, { width, height }]}>
        <SceneView ref={svg} scene={scene} palette={PALETTES.light} background={PAPER} />
      </View>
    ),
    toBase64: () =>
      new Promise((resolve, reject) => {
        svg.current?.toDataURL((png) => (png ? resolve(png) : reject(new Error('Nothing drawn'))));
      }),
  };
}

const styles = StyleSheet.create({
  easel: { position: 'absolute', bottom: 0, opacity: 0, pointerEvents: 'none' },
});
