import { useAnnouncement } from '@/hooks/useAnnouncement';
import { themedStyles } from '@/hooks/useTheme';
import { RADIUS, SPACE } from '@/theme';

import { type FlexProps, Row, Stack } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Kind = 'note' | 'attention' | 'error';

const ICONS: Record<Kind, IconName> = { note: 'info', attention: 'info', error: 'alert-circle' };

interface Props extends FlexProps {
  text: string;
  kind?: Kind;
  icon?: IconName;
}

/** A line of explanation on a tinted ground, with any controls under it. */
export function Notice({ text, kind = 'note', icon, children, style, ...rest }: Props) {
  const styles = useStyles();
  useAnnouncement(rest.role === 'alert' || rest.role === 'status' ? text : null);
  const tone = kind === 'error' ? 'error' : 'ink';
  return (
    <Stack {...rest} style={[styles.notice, styles[kind], style]}>
      <Row style={styles.line}>
        <Icon name={icon ?? ICONS[kind]} tone={tone} size={18} />
        <Text variant="small" tone={tone}>
          {text}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { padding: SPACE.snug, borderRadius: RADIUS.control },
  line: { alignItems: 'flex-start' },
  note: { backgroundColor: palette.well },
  attention: { backgroundColor: palette.selectionFill },
  error: { backgroundColor: palette.errorFill },
}));
