import { Chart } from '@/components/plot/Chart';
import { Entries } from '@/components/working/Entries';
import { useTranslate } from '@/hooks/useTranslate';
import { minimumRefluxDiagram, totalRefluxDiagram } from '@/lib/diagram/limits';
import type { BoundedColumn } from '@/lib/reflux/limits';
import { highLimitEntries, lowLimitEntries } from '@/lib/working/reflux';
import { Disclosure } from '@/ui/Disclosure';

const LIMITS = [
  { id: 'minimum', diagramOf: minimumRefluxDiagram, entriesOf: lowLimitEntries },
  { id: 'total', diagramOf: totalRefluxDiagram, entriesOf: highLimitEntries },
] as const;

function Limit({ column, limit }: { column: BoundedColumn; limit: (typeof LIMITS)[number] }) {
  const t = useTranslate();
  return (
    <>
      <Chart testID={`${limit.id}-chart`} diagram={limit.diagramOf(column, t)} />
      <Entries entries={limit.entriesOf(column)} />
    </>
  );
}

export function LimitSections({ column }: { column: BoundedColumn }) {
  const t = useTranslate();
  return LIMITS.map((limit) => (
    <Disclosure key={limit.id} title={t(`reflux.limit.${limit.id}`)} testID={`limit-${limit.id}`}>
      <Limit column={column} limit={limit} />
    </Disclosure>
  ));
}
