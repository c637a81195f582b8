import { View } from 'react-native';

import { themedStyles } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { Text } from '@/ui/Text';

export function FooterNote({ inset = 0 }: { inset?: number }) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View role="contentinfo" style={[styles.footer, { paddingBottom: inset }]}>
      <Text variant="chrome" tone="soft" testID="footer-note" style={styles.note}>
        {t('common.footer')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  footer: { backgroundColor: palette.well },
  note: { padding: 3, textAlign: 'center' },
}));
