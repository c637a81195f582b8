import { View } from 'react-native';

import { SceneView } from '@/components/plot/SceneView';
import { themedStyles } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { pictureScene } from '@/lib/report/picture';
import { solutionText } from '@/lib/report/solution';
import type { Report } from '@/lib/report/summary';
import { fileName } from '@/lib/text/fileName';
import { dayText } from '@/lib/text/time';
import { copyWithToast, exportFile } from '@/state/export';
import { PALETTES, PAPER, RADIUS } from '@/theme';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Flex';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { usePng } from './usePng';

export function ShareSheet({ report, onClose }: { report: Report; onClose: () => void }) {
  const t = useTranslate();
  const styles = useStyles();
  const scene = pictureScene(report, t);
  const { easel, toBase64 } = usePng(scene);
  const { saved, now } = report;

  const exportImage = () =>
    exportFile(async () => ({
      name: saved
        ? fileName(saved.title, `-r${saved.revision}.png`)
        : fileName(dayText(now), '.png'),
      mimeType: 'image/png',
      content: await toBase64(),
      encoding: 'base64',
    }));
  const copySolution = () => copyWithToast(solutionText(report, t), 'report.solutionCopied');

  const buttons = (
    <Row wrap gap="snug">
      <Button
        grow
        icon="copy"
        label={t('report.copySolution')}
        testID="copy-solution"
        onPress={copySolution}
      />
      <Button
        grow
        kind="main"
        icon="share"
        label={t('report.shareImage')}
        testID="export-image"
        onPress={exportImage}
      />
    </Row>
  );
  return (
    <Sheet title={t('report.share')} onClose={onClose} footer={buttons}>
      <Text variant="small" tone="soft">
        {t('report.shareText')}
      </Text>
      <View
        aria-hidden
        testID="picture"
        style={[styles.preview, { aspectRatio: scene.width / scene.height }]}
      >
        <SceneView scene={scene} palette={PALETTES.light} />
      </View>
      {easel}
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  preview: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: PAPER,
  },
}));
