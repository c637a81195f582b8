import type { Ref } from 'react';
import type { View } from 'react-native';

import { Entries } from '@/components/working/Entries';
import { themedStyles } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import type { Calculation } from '@/lib/calculation';
import type { Stage } from '@/lib/column';
import { stageTags, stageWorking } from '@/lib/working/stage';
import { RADIUS, SPACE } from '@/theme';
import { Row, Stack } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { Heading } from '@/ui/Text';

interface Props {
  calculation: Calculation;
  stage: Stage;
  onClose: () => void;
  ref: Ref<View>;
}

/** The evidence for one stage. */
export function StageDetail({ calculation, stage, onClose, ref }: Props) {
  const t = useTranslate();
  const styles = useStyles();
  const { title, entries } = stageWorking(calculation, stage);
  const names = [title, ...stageTags(stage, calculation.options)].map((name) => t(name));
  return (
    <Stack ref={ref} gap="none" testID="stage-detail" style={styles.detail}>
      <Row style={styles.header}>
        <Heading level={3} variant="strong">
          {names.join(' · ')}
        </Heading>
        <IconButton icon="x" tone="soft" label={t('common.close')} onPress={onClose} />
      </Row>
      <Entries entries={entries} />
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
