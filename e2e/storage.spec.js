import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { sorted } from '../__tests__/support/diaries';
import { appOn, expect, fileOf, madeUpFile, SAMPLE, test } from './app';
import { spoilStored } from './tour';

test("a second tab waits, and cannot overwrite the first tab's entries", async ({
  app,
  page,
  context,
}) => {
  await app.start();
  const other = await context.newPage();
  await other.goto('/');
  await appOn(other).sees('Your diary is open in another tab');
  await app.tap('Phone call');
  await app.sees('8 of 10 remaining');
  await page.close();
  await appOn(other).sees('8 of 10 remaining');
});

test('five years go through restore and backup unchanged', async ({ app, page }) => {
  const file = madeUpFile({ days: 1826, busy: true });
  await app.startFrom(file);
  await page.reload();
  await app.go('Settings');
  const download = page.waitForEvent('download');
  await app.tap('Save a backup');
  const diaryIn = (text) => {
    const { settings, ...lists } = JSON.parse(text);
    return sorted({
      ...lists,
      exportedAt: null,
      settings: { ...settings, backupPreparedAt: null },
    });
  };
  const saved = readFileSync(await (await download).path(), 'utf8');
  expect(isDeepStrictEqual(diaryIn(saved), diaryIn(file.buffer.toString()))).toBe(true);
  await expect(page.getByText(/^Last prepared 6 Jan 2027/)).toBeVisible();
});

test('a restore checks, compares, asks, ends on Today and can be put back', async ({ app }) => {
  await app.start();
  await app.tap('Phone call');
  await app.go('Settings');
  await app.pick(fileOf(readFileSync(SAMPLE, 'utf8').slice(0, 5000)));
  await app.sees('This file is cut off or damaged: it is not complete, valid JSON.');
  await app.pick(SAMPLE);
  await app.sees(
    /The backup: 131 entries, 21 December 2026 to 3 January 2027\.\s+This diary: 1 entry, 6 January 2027\./,
  );
  await app.tap('Replace');
  await app.sees('8 of 8 remaining');
  await app.go('Settings');
  await app.tap('Put back the replaced diary');
  await app.tap(/^Put back$/);
  await app.sees('8 of 10 remaining');
});

test('damage in an older month is reported when it is reached, and its figures say so', async ({
  app,
  page,
}) => {
  await app.startFrom(SAMPLE);
  await spoilStored(page, 'symptomEntries/2026-12');
  await page.reload();
  await app.tap('Open menu');
  await app.tap('Insights');
  await app.tap('Carry on with what is readable');
  await app.sees(
    'Some records from December 2026 could not be read, so these figures may be incomplete.',
  );
});
