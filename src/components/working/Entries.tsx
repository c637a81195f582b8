import { StyleSheet, View } from 'react-native';

import { useTranslate } from '@/hooks/useTranslate';
import { plain } from '@/lib/text/notation';
import { type Entry, linesOf, sidesOf, type Step, stepText } from '@/lib/working/entry';
import { SPACE } from '@/theme';
import { Stack } from '@/ui/Flex';
import { Text } from '@/ui/Text';

import { Formula } from './Formula';

/** Symbols, then the numbers put in, then the result, with the equals signs in a column. */
function StepView({ step }: { step: Step }) {
  const sides = sidesOf(step);
  return (
    <View accessible role="math" aria-label={plain(stepText(step))} style={styles.step}>
      {sides.map((pieces, i) => (
        <View key={i} style={styles.side}>
          <Text variant="number" style={[styles.lead, i > 0 && styles.repeated]}>
            {step.result.symbol}
          </Text>
          <Text variant="number" style={styles.lead}>
            {' = '}
          </Text>
          <Formula pieces={pieces} variant={i === sides.length - 1 ? 'figure' : 'number'} />
        </View>
      ))}
    </View>
  );
}

export function Entries({ entries }: { entries: readonly Entry[] }) {
  const t = useTranslate();
  return (
    <Stack gap="base">
      {entries.map((entry, i) =>
        entry.kind === 'remark' ? (
          <Text key={i} variant="small">
            {t(entry.text)}
          </Text>
        ) : (
          <Stack key={i} gap="hair">
            {entry.title && (
              <Text variant="label" tone="soft">
                {t(entry.title)}
              </Text>
            )}
            {entry.kind === 'step' ? (
              <StepView step={entry} />
            ) : (
              linesOf(entry, t).map((pieces, line) => <Formula key={line} pieces={pieces} />)
            )}
          </Stack>
        )
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACE.hair },
  side: { flexDirection: 'row', alignItems: 'center' },
  lead: { flexShrink: 0 },
  // Later lines keep the symbol's width without showing it.
  repeated: { opacity: 0 },
});
