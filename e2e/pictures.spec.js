// Redraws the README's pictures from a made-up diary. Run with `npm run screenshots`.
import { execFileSync } from 'node:child_process';

import { test } from './app';
import { htmlFor, printedPages } from './reports';
import { tourFile } from './tour';

test('screens', async ({ app, page }) => {
  const shoot = async (name) => {
    await page.waitForTimeout(600);
    await page.screenshot({ path: `docs/pictures/${name}.png` });
  };
  await app.startFrom(tourFile('dusk'));
  await app.log('Get dressed');
  await app.tap('Phone call');
  await app.tap('Add activity');
  await app.tap('Plan for later', 'radio');
  await app.tap('Make a meal');
  await app.tap('Close message');
  await shoot('today');
  await app.tap('Taken');
  await app.log('Food shopping');
  await app.tap('Add activity');
  await app.tap('Wash hair');
  await shoot('warning');
  await app.tap('Cancel');
  await app.tap('Back');
  await app.go('Insights');
  await app.tap('30 days', 'radio');
  await shoot('insights');
});

test('family page', async ({ page }, info) => {
  const pdf = info.outputPath('family.pdf');
  await printedPages(page, await htmlFor('a decline', 'family', 'a4'), pdf);
  execFileSync('pdftoppm', [
    '-png',
    '-r',
    '96',
    '-singlefile',
    pdf,
    'docs/pictures/report-for-family',
  ]);
});
