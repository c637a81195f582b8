import { router } from 'expo-router';

import { ANSWER_HEIGHT } from '@/components/result/AnswerStrip';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import type { SpecReading } from '@/lib/input/spec';
import { symbolList } from '@/lib/quantities';
import { Chip } from '@/ui/Chip';
import { FieldError } from '@/ui/FieldError';
import { Stack } from '@/ui/Flex';
import { Placeholder } from '@/ui/Placeholder';

const wrongFields = ({ unsettled, errors }: SpecReading) =>
  unsettled.filter((field) => errors[field]);

/** Takes the answer's place. */
export function SpecErrors({ reading }: { reading: SpecReading }) {
  const wrong = wrongFields(reading);
  if (wrong.length === 0) return null;
  return (
    <Stack gap="hair" style={{ minHeight: ANSWER_HEIGHT }}>
      {wrong.map((field) => (
        <FieldError key={field} name={field} error={reading.errors[field]} />
      ))}
    </Stack>
  );
}

/** Takes the chart's place: the hint until something is wrong, and then what to mend. */
export function NoChartYet({ reading, height }: { reading: SpecReading; height: number }) {
  const t = useTranslate();
  const wrong = wrongFields(reading);
  const isWide = useIsWide();
  // On a phone the lower half of the chart's place is under the keypad.
  const style = { minHeight: height, justifyContent: isWide ? 'center' : 'flex-start' } as const;
  if (wrong.length > 0) {
    const text = t('workbench.mend', { list: symbolList(wrong, t) });
    return <Placeholder title={t('workbench.mendTitle')} text={text} style={style} />;
  }

  const isUntouched = Object.keys(reading.values).length === 0;
  const list = symbolList(reading.unsettled, t);
  return (
    <Placeholder
      testID="hint"
      title={t('workbench.hintTitle')}
      text={t(isUntouched ? 'workbench.hint' : 'workbench.missing', { list })}
      style={isWide && style}
    >
      <Chip
        icon="book-open"
        text={t('workbench.otherGivens')}
        testID="hint-problem"
        onPress={() => router.push('/problem')}
      />
    </Placeholder>
  );
}
