import { InputList } from '@/components/result/InputList';
import { ModelNote } from '@/components/result/ModelNote';
import { backToWorkbench } from '@/components/workbench/links';
import { useTranslate } from '@/hooks/useTranslate';
import { type ProblemReading, stillNeeded } from '@/lib/problem/reading';
import { assumptionMessages, conflictMessage, gapMessage } from '@/lib/problem/working';
import { SPEC_FIELDS } from '@/lib/input/spec';
import { sendToWorkbench } from '@/state/problem';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { Stack } from '@/ui/Flex';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

/** How far the givens settle the six, what clashes, and the way on to the Workbench. */
export function ColumnStatus({ reading }: { reading: ProblemReading }) {
  const t = useTranslate();
  const { conflicts, gaps, errors, values, derivation } = reading;
  const isFaulty = conflicts.length > 0 || Object.keys(errors).length > 0;
  const needed = isFaulty ? [] : stillNeeded(reading);
  const isComplete = !isFaulty && needed.length === 0;
  const notes = [...gaps.map(gapMessage), ...assumptionMessages(reading, SPEC_FIELDS)];

  return (
    <Card
      title={t('problem.column')}
      note={needed.length > 0 ? null : t(isFaulty ? 'problem.mendFirst' : 'problem.complete')}
      testID="problem-status"
    >
      {conflicts.map((conflict, i) => (
        <FieldError key={i} name={`clash-${i}`} error={conflictMessage(reading, conflict, t)} />
      ))}
      <InputList spec={values} options={derivation.options} />
      <ModelNote options={derivation.options} />
      {notes.map((note, i) => (
        <Notice key={i} text={t(note)} />
      ))}
      {needed.length > 0 && (
        <Stack gap="hair" testID="still-needed">
          <Text variant="label">{t('problem.incomplete')}</Text>
          {needed.map((field) => (
            <Text key={field} variant="small" tone="soft">
              {`· ${t(`problem.ways.${field}`)}`}
            </Text>
          ))}
        </Stack>
      )}
      <Button
        kind="main"
        icon="arrow-right"
        label={t('problem.send')}
        testID="send-to-workbench"
        disabled={!isComplete}
        onPress={() => {
          sendToWorkbench(reading);
          backToWorkbench();
        }}
      />
    </Card>
  );
}
