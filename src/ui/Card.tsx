import { themedStyles } from '@/hooks/useTheme';
import { hardShadow, LIFT, OUTLINE, RADIUS, SPACE } from '@/theme';

import { type FlexProps, Stack } from './Flex';
import { Heading } from './Text';

interface Props extends FlexProps {
  title?: string;
  /** Less padding, for a chart or a table that needs the width. */
  tight?: boolean;
}

export function Card({ title, tight, children, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Stack {...rest} style={[styles.card, tight && styles.tight, style]}>
      {title && <Heading style={tight && styles.tightTitle}>{title}</Heading>}
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    padding: SPACE.base,
    borderRadius: RADIUS.card,
    borderWidth: OUTLINE,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    ...hardShadow(LIFT.card, palette.cardShadow),
  },
  tight: { padding: SPACE.tight },
  tightTitle: { margin: SPACE.base - SPACE.tight, marginBottom: 0 },
}));
