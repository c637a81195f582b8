import { useState } from 'react';

import { later } from '@/components/shell/later';
import { useTranslate } from '@/hooks/useTranslate';
import type { Report } from '@/lib/report/summary';
import { IconButton } from '@/ui/IconButton';

const ShareSheet = later('ShareSheet');

export function ShareButton({ calculation, saved }: Omit<Report, 'now'>) {
  const t = useTranslate();
  const [now, setNow] = useState<Date | null>(null);
  return (
    <>
      <IconButton
        icon="share"
        label={t('report.share')}
        testID="share"
        onPress={() => setNow(new Date())}
      />
      {now && <ShareSheet report={{ calculation, saved, now }} onClose={() => setNow(null)} />}
    </>
  );
}
