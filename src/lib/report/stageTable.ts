import { boilingCurve, type ColumnOptions, type Stage } from '../column';
import { composition, decimal, fixed, orNoValue } from '../text/format';
import type { Translate } from '../text/message';
import { notation } from '../text/notation';
import type { TableColumn } from '../text/rows';
import { stageTags } from '../working/stage';

type StageColumn = TableColumn<Stage>;

function temperatureColumns({ table }: ColumnOptions): StageColumn[] {
  if (!table?.t) return [];
  const boilsAt = boilingCurve(table);
  const cell = ({ x }: Stage) => orNoValue(boilsAt(x), (degrees) => fixed(degrees, 1));
  return [{ id: 'temperature', heading: table.tUnit ? `T/${table.tUnit}` : 'T', cell }];
}

/** The stage table's columns, for the screen and the clipboard alike. */
export function stageColumns(options: ColumnOptions, t: Translate): StageColumn[] {
  const sections = { rect: t('result.section.rect'), strip: t('result.section.strip') };
  const mark = (stage: Stage) => {
    const tags = stageTags(stage, options).map((tag) => t(tag));
    return [
      ...tags,
      ...(stage.yNext === null
        ? [t('result.fraction', { fraction: decimal(stage.fraction) })]
        : []),
    ].join(' · ');
  };
  return [
    { id: 'n', heading: 'n', cell: ({ n }) => String(n) },
    { id: 'section', heading: t('result.table.section'), cell: ({ section }) => sections[section] },
    { id: 'y', heading: notation('y_n'), cell: ({ yIn }) => composition(yIn) },
    { id: 'x', heading: notation('x_n'), cell: ({ x }) => composition(x) },
    ...temperatureColumns(options),
    { id: 'mark', heading: t('result.table.mark'), cell: mark },
  ];
}
