import { readFileSync } from 'node:fs';

import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/** The app as a student handles it. */
export class App {
  constructor(readonly page: Page) {}

  /** A screen that lies under another stays in the page, hidden. */
  id(testId: string | RegExp) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tap(...ids: string[]) {
    for (const id of ids) await this.id(id).first().click();
  }

  async type(fields: object) {
    for (const [name, value] of Object.entries(fields))
      await this.id(`field-${name}`).fill(String(value));
  }

  async saveAs(title: string) {
    await this.tap('save-worksheet');
    await this.type({ title });
    await this.tap('confirm');
  }

  /** A value can come with its unit, as [15000, 'kg/h']. */
  async give(givens: object) {
    for (const [kind, entry] of Object.entries(givens)) {
      const [value, unit] = [entry].flat();
      await this.tap('add-given', `add-${kind}`);
      if (kind === 'feedState') await this.tap(`feed-${value}`);
      else await this.type({ [`given-${kind}`]: value });
      if (unit) await this.tap(`unit-of-${kind}`, `unit-${unit}`);
    }
  }

  clipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  stored(key: string) {
    return this.page.evaluate(
      (name) => JSON.parse(localStorage.getItem(`traystep\\${name}`) ?? '{}').data,
      key
    );
  }

  async download(id: string) {
    const [file] = await Promise.all([this.page.waitForEvent('download'), this.tap(id)]);
    return { name: file.suggestedFilename(), buffer: readFileSync(await file.path()) };
  }

  async upload(id: string, buffer: Buffer) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(id)]);
    await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  }

  /** Waits until the first visit has stored the whole app. */
  async installed() {
    await this.page.waitForFunction(
      () => navigator.serviceWorker.controller?.state === 'activated'
    );
  }

  async goOffline() {
    await this.installed();
    await this.page.context().setOffline(true);
    await this.page.reload();
  }
}

/** Every test also fails on a console error or warning, and on a request to another origin. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, run) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (entry) => /error|warning/.test(entry.type()) && faults.push(entry.text()));
    page.on('request', (request) => {
      const isOwn =
        request.isNavigationRequest() ||
        new URL(request.url()).origin === new URL(page.url()).origin;
      if (!isOwn) faults.push(request.url());
    });
    await page.goto('/');
    await expect(page.getByTestId('field-R')).toBeVisible({ timeout: 30_000 });
    await run(new App(page));
    expect(faults).toEqual([]);
  },
});
