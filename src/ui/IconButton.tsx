import { StyleSheet } from 'react-native';

import type { Colour } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  tone?: Colour;
}

export function IconButton({ icon, tone, style, ...rest }: Props) {
  return (
    <Tappable {...rest} style={[styles.button, style]}>
      <Icon name={icon} tone={tone} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
