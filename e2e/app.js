import { expect, test as base } from '@playwright/test';

import { backupText } from '../scripts/backupFiles';
import { madeUpDiary } from '../scripts/madeUpDiary';

process.env.TZ = 'Europe/London';

export const NOW = '2027-01-06T14:00:00+00:00';
export const SAMPLE = '__tests__/fixtures/fortnight.json';

export const fileOf = (text) => ({
  name: 'diary.json',
  mimeType: 'application/json',
  buffer: Buffer.from(text),
});

export const madeUpFile = (recipe, changes = (diary) => diary) =>
  fileOf(
    backupText(
      changes(madeUpDiary({ seed: 7, lastDay: '2027-01-06', ...recipe })),
      Date.parse(NOW),
    ),
  );

const startingWith = (name) =>
  typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|[, ])`)
    : name;

/** Drives the preview as a user would, by roles and visible words. */
export function appOn(page) {
  const app = {
    taps: 0,
    control: (name, role = 'button') => page.getByRole(role, { name: startingWith(name) }),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    sees: (text) => expect(app.text(text).first()).toBeVisible(),
    async tap(name, role = 'button') {
      app.taps += 1;
      await page
        .getByRole(role, { name: startingWith(name) })
        .first()
        .click();
    },
    type: (name, text) => app.field(name).fill(text),
    async go(destination) {
      await app.tap('Open menu');
      app.taps += 1;
      await page.getByRole('navigation').getByRole('button', { name: destination }).click();
      await app.isOn(destination);
    },
    isOn: (title) =>
      expect(page.getByRole('heading', { level: 1, name: title, exact: true })).toBeVisible(),
    async open(now = NOW) {
      await page.clock.install({ time: new Date(now) });
      await page.goto('/');
    },
    async start(budget = 10, now = NOW) {
      await app.open(now);
      await app.tap('I understand');
      await app.type('Spoons a day', `${budget}`);
      await app.tap('Start');
      await app.isOn('Today');
      app.taps = 0;
    },
    async pick(file) {
      const chooser = page.waitForEvent('filechooser');
      await app.tap('Restore from a backup');
      await (await chooser).setFiles(file);
    },
    async startFrom(file, now = NOW) {
      await app.open(now);
      await app.pick(file);
      await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible({
        timeout: 60_000,
      });
      await app.tap('Close message');
      app.taps = 0;
    },
    async log(activity) {
      await app.tap('Add activity');
      await app.type('Search', activity);
      await app.tap(new RegExp(`^${activity} Leaves`));
    },
    /** Presses Save, and waits for the screen that follows. */
    async save(next) {
      await app.tap('Save');
      await app.isOn(next);
    },
  };
  return app;
}

/** Every test fails on a console error or a request that leaves the preview. */
export const test = base.extend({
  app: async ({ page, baseURL }, run) => {
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    page.on(
      'request',
      (request) =>
        request.url().replace('blob:', '').startsWith(baseURL) || problems.push(request.url()),
    );
    await run(appOn(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
