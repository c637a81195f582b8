import { useTranslate } from '@/hooks/useTranslate';
import { type Marking, outcomeMessages } from '@/lib/marking';
import { sentences } from '@/lib/text/message';
import { Notice } from '@/ui/Notice';

export function Outcome({ marking }: { marking: Marking }) {
  const t = useTranslate();
  const { firstWrong } = marking;
  const text = sentences(outcomeMessages(marking), t);
  return (
    <Notice
      role="status"
      testID="check-outcome"
      kind={firstWrong ? 'error' : 'note'}
      icon={firstWrong ? undefined : 'check-circle'}
      text={text}
    />
  );
}
