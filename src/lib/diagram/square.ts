import { equilibriumOf, type Separation, tablePoints } from '../column';
import type { Diagram } from '../plot/layout';
import { dots, type FigureMark, label, line, type Mark, type Pen } from '../plot/marks';
import { symbolOf } from '../quantities';
import type { Translate } from '../text/message';
import type { CurveSource } from '../working/equilibrium';

export const onDiagonal = (x: number) => ({ x, y: x });

/** Any chart of y against x over the unit square. */
export function squareDiagram(marks: Mark[], description: string, t: Translate): Diagram {
  const diagonal = line('diagonal', [onDiagonal(0), onDiagonal(1)], t('chart.diagonal'));
  return { marks: [diagonal, ...marks], xName: t('chart.x'), yName: t('chart.y'), description };
}

export function curveMark({ spec, options }: CurveSource, pen: Pen, name: string): FigureMark {
  const equilibrium = equilibriumOf(spec, options);
  return { shape: 'curve', pen, name, from: 0, to: 1, y: (x) => equilibrium.vapour(x) };
}

/** Past this many, full-size points would bury the curve. */
const MANY_POINTS = 60;

/** The equilibrium curve, with the measured points that it runs through. */
export function equilibriumMarks(source: CurveSource, t: Translate): Mark[] {
  const curve = curveMark(source, 'ink', t('chart.equilibrium'));
  const { table } = source.options;
  if (!table) return [curve];
  const radius = table.x.length > MANY_POINTS ? 1.2 : 2.5;
  return [curve, dots('ink', tablePoints(table), radius, t('chart.points'))];
}

/** xB, zF and xD, each with a guide from the x axis up to the diagonal. */
export function targetMarks(separation: Separation): Mark[] {
  const targets = ['xB', 'zF', 'xD'] as const;
  const points = targets.map((target) => onDiagonal(separation[target]));
  return [
    ...points.map((point) => line('guide', [{ x: point.x, y: 0 }, point])),
    dots('ink', points, 2),
    ...targets.map((target) =>
      label('ink', onDiagonal(separation[target]), symbolOf(target), ['se', 'e', 'ne', 's'])
    ),
  ];
}
