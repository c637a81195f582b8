import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Legend } from '@/components/plot/Plot';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTranslate } from '@/hooks/useTranslate';
import { columnDiagram } from '@/lib/diagram/column';
import { isWhole, UNIT_SQUARE } from '@/lib/plot/viewport';
import { Card } from '@/ui/Card';
import { Row, Stack } from '@/ui/Flex';

import { ChartCaption } from './ChartCaption';
import { ChartControls } from './ChartControls';
import type { SelectionProps } from './selection';
import { StagePlot } from './StagePlot';
import { useCamera } from './useCamera';

/** The height of all in the card but the plot: legend, controls, caption and padding. */
export const CHART_TRIM = 164;

interface Props extends SelectionProps {
  maxSide: number;
  share: ReactNode;
  onShowEvidence: () => void;
}

export function ChartCard(props: Props) {
  const { calculation, selected, onSelect, maxSide, share, onShowEvidence } = props;
  const t = useTranslate();
  const { stages, feedStage } = calculation.result;
  const camera = useCamera(stages, selected, false);
  const [size, onLayout] = useMeasuredSize();
  const side = Math.min(size.width, maxSide);
  const diagram = columnDiagram(calculation, t, selected);

  return (
    <Card tight gap="hair">
      <Stack gap="hair" onLayout={onLayout} style={styles.plot}>
        <StagePlot {...{ diagram, stages, camera, onSelect }} width={side} height={side} />
        <Legend diagram={diagram} width={side} />
      </Stack>
      <ChartControls
        {...{ feedStage, selected, onSelect }}
        count={stages.length}
        isZoomed={!isWhole(camera.view)}
        onZoom={camera.follow}
        onReset={() => camera.place(UNIT_SQUARE)}
      />
      <Row gap="hair">
        <ChartCaption {...{ calculation, selected, onShowEvidence }} />
        {share}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ plot: { alignItems: 'center', marginBottom: 4 } });
