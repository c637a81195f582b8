import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  .find(existsSync);

/** CHROMIUM names the browser. Without it: the first on the PATH, or else Playwright's own. */
export const CHROMIUM = { executablePath: process.env.CHROMIUM ?? onPath };
