import { themedStyles } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { RADIUS, SPACE } from '@/theme';
import { type FlexProps, Row, Stack } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { Heading } from '@/ui/Text';

interface Props extends FlexProps {
  title: string;
  onClose: () => void;
}

export function RowDetail({ title, onClose, children, ...rest }: Props) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <Stack {...rest} gap="none" style={styles.detail}>
      <Row style={styles.header}>
        <Heading level={3} variant="strong">
          {title}
        </Heading>
        <IconButton
          icon="x"
          tone="soft"
          label={t('common.close')}
          testID="close-detail"
          onPress={onClose}
        />
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  detail: {
    marginVertical: SPACE.hair,
    padding: SPACE.snug,
    paddingTop: 0,
    borderRadius: RADIUS.control,
    backgroundColor: palette.selectionFill,
  },
  header: { justifyContent: 'space-between', marginRight: -SPACE.snug },
}));
