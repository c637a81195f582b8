import { pickFile } from '@/lib/device/files';
import type { Reading } from '@/lib/input/number';
import { fileName } from '@/lib/text/fileName';
import { type Message, message } from '@/lib/text/message';
import { dayText } from '@/lib/text/time';
import { type Backup, backupText, readBackup } from '@/lib/worksheet/backup';
import { chainOf } from '@/lib/worksheet/revisions';
import type { Worksheet } from '@/lib/worksheet/schema';

import { exportJson } from './export';
import { keptTables } from './tables';
import { worksheets } from './worksheets';

function exportBackup(words: string, backup: Backup): Promise<void> {
  return exportJson(fileName(words, '.json'), backupText(backup, new Date()));
}

export function backUpEverything(): Promise<void> {
  const everything = { worksheets: worksheets.read(), tables: keptTables.read() };
  return exportBackup(`backup-${dayText(new Date())}`, everything);
}

export function backUpChain({ rootId, title }: Worksheet): Promise<void> {
  return exportBackup(title, { worksheets: chainOf(worksheets.read(), rootId), tables: [] });
}

function restore(backup: Backup & { damaged: number }): Reading<Message[]> {
  const newWorksheets = worksheets.merge(backup.worksheets);
  const newTables = newWorksheets === null ? null : keptTables.merge(backup.tables);
  if (newWorksheets === null || newTables === null)
    return { error: message('worksheets.backup.notStored') };

  const tally = (kind: keyof Backup, added: number) =>
    message(`worksheets.backup.restored.${kind}`, { added, skipped: backup[kind].length - added });
  const { tables, damaged } = backup;
  const report = [tally('worksheets', newWorksheets)];
  if (tables.length > 0) report.push(tally('tables', newTables));
  if (damaged > 0) report.push(message('worksheets.backup.skippedDamaged', { damaged }));
  return { value: report };
}

/** Asks for a file and merges it. Gives what happened, or null if no file was picked. */
export async function restoreFromFile(): Promise<Reading<Message[]> | null> {
  try {
    const file = await pickFile();
    if (!file) return null;
    const { value, error } = await readBackup(file);
    return error ? { error } : restore(value);
  } catch {
    return { error: message('worksheets.backup.unopenable') };
  }
}
