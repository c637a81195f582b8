import { clipboard } from '../standIns/clipboard';
import { TEXTBOOK } from '../support/columns';
import { launch, restart, shows, tap, textOf, textsOf, type, valueOf } from './app';

test('without its inputs, the tab names the missing ones', async () => {
  await launch();
  await type({ alpha: 2.5, zF: 0.5, q: 1 });
  await tap('tab-reflux');
  expect(textOf('needs-inputs')).toMatch(/: xD, xB[^,]/);
});

describe('on the textbook column', () => {
  beforeEach(async () => {
    await launch();
    await type(TEXTBOOK);
    await tap('compare-reflux');
    await type({ rLow: 1, rHigh: 3, count: 5 });
  });

  test('check 7: stages fall as R rises', async () => {
    expect(textsOf(/^candidate-/).join('\n')).toMatch(
      /^1\.0000.*Insufficient.*\n.*12\.7069.*Feasible\n.*10\.3880.*Fewest.*\n.*9\.3756.*\n.*8\.8174/
    );
    await tap('copy-sweep');
    expect(clipboard.text).toContain('2.5000\t2.2727\t9.3756\t5\tFeasible');
  });

  test('check 8: Adopt recalculates the Workbench', async () => {
    await tap('candidate-3');
    expect(shows('mini-chart')).toBe(true);
    await tap('adopt');
    expect([valueOf('R'), textOf('total-stages')]).toEqual(['2.5', '9.3756']);
  });

  test('an adopted 4/3 is exact until it is edited, across a restart', async () => {
    await type({ rHigh: 2, count: 4 });
    await tap('candidate-1', 'adopt');
    await restart();
    expect([Number(valueOf('R')), shows('error-R')]).toEqual([4 / 3, false]);
    await type({ R: valueOf('R').slice(0, -1) });
    expect(textOf('error-R')).toContain('6 decimals');
  });

  test('the reflux for 12 stages reads and counts as 12', async () => {
    await tap('backwards');
    await type({ stages: 12 });
    await tap('adopt-least');
    expect(textOf('answer')).toMatch(/12\.0000.*12 with the reboiler/);
  });
});
