import type { Column } from '../column';
import { symbolOf } from '../quantities';
import type { Tradeoff } from '../reflux/tradeoffs';
import { decimal, orNoValue, refluxRatio } from '../text/format';
import type { Translate } from '../text/message';
import { rowsToText, type TableColumn, tableRows } from '../text/rows';
import { quantityTerm } from '../working/entry';
import { shownInputs } from './inputs';
import { assumptionsLine, listed } from './summary';

type Figure = Exclude<keyof Tradeoff, 'status' | 'isLeastEffort'>;

function figureColumn(id: Figure, heading: string, format = decimal): TableColumn<Tradeoff> {
  return { id, heading, cell: (row) => orNoValue(row[id], format) };
}

/** What every candidate's row shows. */
export function candidateColumns(t: Translate): TableColumn<Tradeoff>[] {
  const statusOf = ({ status, isLeastEffort }: Tradeoff) =>
    t(`status.${status}`) + (isLeastEffort ? ` ${t('reflux.leastEffort')}` : '');
  return [
    figureColumn('R', 'R'),
    figureColumn('ratio', symbolOf('ROverRmin'), refluxRatio),
    figureColumn('totalStages', t('reflux.stages')),
    figureColumn('feedStage', t('result.role.feed'), String),
    { id: 'status', heading: t('reflux.status'), cell: statusOf },
  ];
}

export function sweepText(column: Column, rows: readonly Tradeoff[], t: Translate): string {
  const { separation, options, Rmin } = column;
  const inputs = listed([...shownInputs(separation, options), quantityTerm('Rmin', Rmin)]);
  const columns = [
    ...candidateColumns(t),
    figureColumn('VsF', 'V′/F'),
    figureColumn('gilliland', t('reflux.gilliland')),
    figureColumn('effort', 'N(R+1)'),
  ];
  return rowsToText([
    ...tableRows(columns, rows),
    '',
    t('report.inputs', { list: inputs }),
    assumptionsLine(options, t),
  ]);
}
