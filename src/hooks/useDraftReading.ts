import { useMemo } from 'react';

import { calculate } from '@/lib/calculation';
import { readSpec } from '@/lib/input/spec';
import { useDraft } from '@/state/draft';

/** The Workbench's fields as read, and their calculation once all are right. */
export function useDraftReading() {
  const fields = useDraft((draft) => draft.fields);
  const exact = useDraft((draft) => draft.exact);
  const options = useDraft((draft) => draft.options);
  const problem = useDraft((draft) => draft.problem);
  return useMemo(() => {
    const reading = readSpec({ fields, exact }, options);
    const calculation = reading.spec && calculate(reading.spec, options, problem);
    return { reading, options, calculation };
  }, [fields, exact, options, problem]);
}
