import { StyleSheet } from 'react-native';

import type { ColumnOptions, Spec } from '@/lib/column';
import { shownInputs } from '@/lib/report/inputs';
import { equalityText } from '@/lib/working/entry';
import { Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';

/** The inputs, read-only. */
export function InputList({ spec, options }: { spec: Partial<Spec>; options: ColumnOptions }) {
  return (
    <Row wrap gap="hair" testID="inputs">
      {shownInputs(spec, options).map((input) => (
        <Text key={input.symbol} variant="number" style={styles.input}>
          {equalityText(input)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ input: { minWidth: '32%', paddingRight: 5 } });
