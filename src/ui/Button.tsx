import { Pressable } from 'react-native';

import { themedStyles } from '@/hooks/useTheme';
import { type Colour, hardShadow, LIFT, MOTION_MS, OUTLINE, RADIUS, SPACE } from '@/theme';

import { Icon, type IconName } from './Icon';
import { MotionView, useEasing } from './motion';
import { Text } from './Text';
import { scaled } from './typeface';

type Kind = 'main' | 'plain' | 'danger';

const TONES: Record<Kind, Colour> = { main: 'onBright', plain: 'ink', danger: 'error' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  kind?: Kind;
  disabled?: boolean;
  /** Shares a wrapping row with other buttons. */
  grow?: boolean;
  testID?: string;
}

/** Sinks into its shadow when pressed. */
export function Button({ label, icon, kind = 'plain', grow, ...rest }: ButtonProps) {
  const styles = useStyles();
  const easing = useEasing(MOTION_MS.press);
  const tone = rest.disabled ? 'soft' : TONES[kind];
  const look = rest.disabled ? styles.disabled : styles[kind];
  return (
    <Pressable role="button" {...rest} style={[styles.target, grow && styles.grow]}>
      {({ pressed }) => (
        <MotionView style={[styles.face, look, easing, pressed ? styles.sunk : styles.raised]}>
          {icon && <Icon name={icon} tone={tone} size={18} />}
          <Text variant="strong" tone={tone} style={styles.label}>
            {label}
          </Text>
        </MotionView>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { borderRadius: RADIUS.button, maxWidth: '100%' },
  grow: { flexGrow: 1, minWidth: scaled(120) },
  face: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACE.tight,
    borderRadius: RADIUS.button,
    borderWidth: OUTLINE,
    borderColor: palette.outline,
    ...hardShadow(LIFT.button, palette.shadow),
  },
  label: { textAlign: 'center' },
  main: { backgroundColor: palette.action },
  plain: { backgroundColor: palette.card },
  danger: { backgroundColor: palette.errorFill, borderColor: palette.error },
  disabled: { backgroundColor: palette.well, borderColor: palette.rule, boxShadow: 'none' },
  raised: { transform: [{ translateX: 0 }, { translateY: 0 }] },
  sunk: { transform: [{ translateX: 2 }, { translateY: 2 }], ...hardShadow(1, palette.shadow) },
}));
