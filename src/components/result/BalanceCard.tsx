import { StyleSheet, View } from 'react-native';

import { Explained } from '@/components/working/Explained';
import { useTranslate } from '@/hooks/useTranslate';
import type { Calculation } from '@/lib/calculation';
import {
  DUTIES,
  dutyWorking,
  type Flow,
  flowName,
  flowTerm,
  flowWorking,
  problemTerm,
  realFlowTerm,
} from '@/lib/working/balance';
import { equalityText } from '@/lib/working/entry';
import { Card } from '@/ui/Card';
import { Row, Stack } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { scaled } from '@/ui/typeface';

import { ColumnDrawing } from './ColumnDrawing';
import { QuantityRow } from './QuantityRow';
import type { SelectionProps } from './selection';

const TONES = { DF: 'ink', BF: 'ink', LF: 'rect', VF: 'rect', LsF: 'strip', VsF: 'strip' } as const;

function FlowFigure({ calculation, flow }: { calculation: Calculation; flow: Flow }) {
  const t = useTranslate();
  const perFeed = flowTerm(calculation.result.balance, flow);
  const real = realFlowTerm(calculation, flow);
  const spoken = [t(flowName(flow)), equalityText(perFeed), real ? equalityText(real) : ''];
  return (
    <Explained
      testID={`explain-${flow}`}
      label={spoken.join(' ')}
      explain={() => flowWorking(calculation, flow)}
    >
      <Row gap="none">
        <Text variant="label" tone={TONES[flow]}>
          {perFeed.symbol}
        </Text>
        <Icon name="chevron-right" tone="soft" size={14} />
      </Row>
      <Text variant="figure">{perFeed.text}</Text>
      {real && (
        <Text variant="caption" tone="soft">
          {`${real.symbol} ${real.text}`}
        </Text>
      )}
    </Explained>
  );
}

export function BalanceCard({ calculation, selected }: Omit<SelectionProps, 'onSelect'>) {
  const t = useTranslate();
  const { feedStage, balance } = calculation.result;
  const feed = problemTerm(calculation, 'F');
  const figures = (flows: Flow[]) =>
    flows.map((flow) => <FlowFigure key={flow} calculation={calculation} flow={flow} />);
  const caption = [
    ...(feed
      ? [equalityText(feed), t('result.flowsIn', { unit: feed.unit ?? '' })]
      : [t('result.perFeed')]),
    ...(feedStage === null ? [] : [t('result.feedOn', { n: feedStage })]),
    ...(selected === null ? [] : [t('result.marked', { n: selected })]),
  ];

  return (
    <Card title={t('result.balance')} note={caption.join(' · ')} gap="hair" testID="balance">
      <Row wrap gap="none" style={styles.drawing}>
        <Stack style={[styles.side, styles.vapours]}>{figures(['VF', 'VsF'])}</Stack>
        <View aria-hidden>
          <ColumnDrawing calculation={calculation} selected={selected} />
        </View>
        <Stack gap="none" style={styles.side}>
          {figures(['DF', 'LF', 'LsF', 'BF'])}
        </Stack>
      </Row>
      {balance.VsF <= 0 && <Notice kind="error" text={t('result.noVapourFlag')} />}
      {DUTIES.map((duty) => {
        const value = calculation.problem?.values[duty];
        const explain = () => dutyWorking(calculation, duty);
        return value && <QuantityRow key={duty} quantity={duty} value={value} explain={explain} />;
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'stretch', justifyContent: 'center' },
  side: { flexGrow: 1, flexBasis: scaled(72), justifyContent: 'space-around' },
  vapours: { alignItems: 'flex-end' },
});
