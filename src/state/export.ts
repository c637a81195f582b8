import type { MessageKey } from '@/i18n';
import { copyText } from '@/lib/device/clipboard';
import { type OutgoingFile, sendFile } from '@/lib/device/files';
import { feel } from '@/lib/device/haptics';

import { toastDone, toastError } from './toast';

export async function copyWithToast(text: string, done: MessageKey): Promise<void> {
  try {
    await copyText(text);
    feel('success');
    toastDone(done);
  } catch {
    toastError('common.copyFailed');
  }
}

export async function exportFile(make: () => Promise<OutgoingFile> | OutgoingFile): Promise<void> {
  try {
    await sendFile(await make());
  } catch {
    toastError('report.exportFailed');
  }
}

export function exportJson(name: string, content: string): Promise<void> {
  return exportFile(() => ({ name, content, mimeType: 'application/json', encoding: 'utf8' }));
}
