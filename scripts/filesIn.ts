import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Every file under a folder, by its path from there, with forward slashes. */
export function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => statSync(join(folder, path)).isFile())
    .map((path) => path.replaceAll('\\', '/'));
}
