import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PickedFile } from '../worksheet/backup';
import type { OutgoingFile } from './files';

/** Offers the file through the share sheet, from a copy in the app's cache. */
export async function sendFile({ name, mimeType, content, encoding }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

/** Any type is offered, since chat apps pass a backup on without its type. Null for no pick. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return assets?.[0] ? new File(assets[0].uri) : null;
}
