import { Explained } from '@/components/working/Explained';
import { useTranslate } from '@/hooks/useTranslate';
import type { Calculation } from '@/lib/calculation';
import { equationOf, LINE_NAMES, lineWorking } from '@/lib/working/lines';
import { Card } from '@/ui/Card';
import { Row, Stack } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

export function LinesCard({ calculation }: { calculation: Calculation }) {
  const t = useTranslate();
  return (
    <Card title={t('result.lines')} gap="hair" testID="lines">
      {LINE_NAMES.map((line) => (
        <Explained
          key={line}
          testID={`explain-${line}`}
          explain={() => lineWorking(calculation, line)}
        >
          <Row>
            <Stack fill gap="none">
              <Text variant="label" tone={line}>
                {t(`line.${line}`)}
              </Text>
              <Text variant="number">{equationOf(calculation, line) ?? t('result.noLine')}</Text>
            </Stack>
            <Icon name="chevron-right" tone="soft" size={18} />
          </Row>
        </Explained>
      ))}
    </Card>
  );
}
