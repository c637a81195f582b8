import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { InputList } from '@/components/result/InputList';
import { ModelNote } from '@/components/result/ModelNote';
import { useTranslate } from '@/hooks/useTranslate';
import type { Column } from '@/lib/column';
import { equalityText, quantityTerm } from '@/lib/working/entry';
import { SPACE } from '@/theme';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';

/** The Workbench's five inputs, read-only. */
export function SeparationCard({ column: { separation, options, Rmin } }: { column: Column }) {
  const t = useTranslate();
  return (
    <Card gap="hair" style={styles.card}>
      <Row wrap style={styles.spread}>
        <Text variant="figure">{equalityText(quantityTerm('Rmin', Rmin))}</Text>
        <Chip
          icon="edit-2"
          text={t('reflux.editInputs')}
          testID="edit-inputs"
          onPress={() => router.navigate('/')}
        />
      </Row>
      <InputList spec={separation} options={options} />
      <ModelNote options={options} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.snug },
  spread: { justifyContent: 'space-between' },
});
