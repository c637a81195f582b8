import { themedStyles } from '@/hooks/useTheme';
import { RADIUS, SPACE } from '@/theme';

import { Row, Stack } from './Flex';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  icon: IconName;
  title: string;
  detail: string;
}

export function MenuItem({ icon, title, detail, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Tappable {...rest}>
      <Row gap="snug">
        <Stack style={styles.badge}>
          <Icon name={icon} />
        </Stack>
        <Stack fill gap="none">
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="soft">
            {detail}
          </Text>
        </Stack>
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: { padding: SPACE.snug, borderRadius: RADIUS.control, backgroundColor: palette.well },
}));
