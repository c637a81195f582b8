import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme';

import { IN_FLOW } from './inFlow';
import { mapValues } from './mapValues';

export interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  ref?: Ref<View>;
}

export function Stack({ gap = 'tight', fill, style, ...rest }: FlexProps) {
  return <View {...rest} style={[gaps[gap], fill && styles.fill, style]} />;
}

export function Row({ wrap, style, ...rest }: FlexProps & { wrap?: boolean }) {
  return <Stack {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

const gaps = StyleSheet.create(mapValues({ ...SPACE, none: 0 }, (gap) => ({ gap, ...IN_FLOW })));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
