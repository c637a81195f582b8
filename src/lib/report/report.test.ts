import { TRANSLATORS } from '@/i18n';
import { anySpec, forAll, TEXTBOOK } from '@test/support/columns';

import { calculate } from '../calculation';
import { textWidth } from '../plot/scene';
import { pictureScene } from './picture';
import { solutionText } from './solution';
import { summaryText } from './summary';

const { en, zh } = TRANSLATORS;
const now = new Date(2027, 0, 7, 20, 30, 5);
const reportOf = (spec, options, saved = null) => ({
  calculation: calculate(spec, options),
  saved,
  now,
});

test('the summary has its lines in order, then the table, the assumptions and the time', () => {
  const lines = summaryText(reportOf(TEXTBOOK), en).split('\n');
  expect(lines.slice(0, 13)).toEqual([
    'Traystep: binary distillation by McCabe–Thiele',
    'Inputs: α = 2.5000, zF = 0.5000, xD = 0.9500, xB = 0.0500, q = 1.0000, R = 2.0000',
    'Rmin = 1.1000, R/Rmin = 1.8182',
    'Status: Feasible',
    'Theoretical stages: 10.3880. Whole stages: 11 with the reboiler, 10 without.',
    'Feed stage: 5',
    'Rectifying line: y = 0.6667x + 0.3167',
    'q-line: x = 0.5000',
    'Stripping line: y = 1.3333x − 0.0167',
    'Balance: D/F = 0.5000, B/F = 0.5000, L/F = 1.0000, V/F = 1.5000, L′/F = 2.0000, V′/F = 1.5000',
    '',
    'n\tSection\tyn\txn\tNote',
    '1\tRect.\t0.9500\t0.8837\t',
  ]);
  expect(lines.slice(-4)).toEqual([
    '11\tStrip.\t0.0682\t0.0285\tReboiler · fraction 0.3880',
    '',
    expect.stringMatching(
      /^Assumptions: constant relative volatility, constant molar overflow, total condenser\./
    ),
    'Frozen: not saved (copied 2027-01-07 20:30:05)',
  ]);
});

test('the assumptions name each option that is on', () => {
  const text = summaryText(reportOf(TEXTBOOK, { overall: 0.6, condenser: 'partial' }), en);
  expect(text).toMatch(
    /Actual trays: 14[^]*Assumptions: .*overflow, overall efficiency 0\.6, partial condenser/
  );
});

test('no report has a missing number, word or subscript mark', () => {
  forAll(
    anySpec,
    (spec) => {
      const report = reportOf(spec);
      expect(summaryText(report, en) + solutionText(report, zh)).not.toMatch(
        /NaN|Infinity|undefined|null|missing|%\{|_|[-−]0\.0000(?!\d)|[\u2063\u2064]/
      );
    },
    100
  );
});

test.each(['=1+1', '<b>x</b>', '%{title} %{revision} $&', 'a_b', '🧪'.repeat(60)])(
  'the title %j stays text',
  (title) => {
    const report = reportOf(TEXTBOOK, {}, { title, revision: 2, frozenAt: now.toISOString() });
    for (const text of [summaryText(report, en), solutionText(report, en)]) {
      expect(text.split('\n')[0]).toBe(`Traystep worksheet: ${title} r2`);
      expect(text).not.toMatch(/(^|\t) *[=+@]/m);
    }
    const { texts, width } = pictureScene(report, en);
    const heading = texts.filter(({ size }) => size === texts[0].size);
    expect(heading.map(({ text }) => text).join('')).toContain(title);
    expect(heading.filter(({ x, text, size }) => x + textWidth(text, size) > width)).toEqual([]);
  }
);
