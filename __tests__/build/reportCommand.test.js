import { spawnSync } from 'node:child_process';

import figures from '../fixtures/fortnight.figures.json';

const SAMPLE = '__tests__/fixtures/fortnight.json';
const RANGE = ['--from', '2026-12-21', '--to', '2027-01-03', '--now', '2027-01-04T12:00:00+00:00'];
const run = (...words) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/report.ts', ...words], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'Europe/London' },
  });

test("it prints the sample's figures, one line for each file", () => {
  const lines = run(SAMPLE, SAMPLE, ...RANGE, '--format', 'json')
    .stdout.trim()
    .split('\n');
  expect(lines.map((line) => JSON.parse(line))).toEqual([figures, figures]);
});

test.each([
  ['family', 'How these 14 days have been'],
  ['clinician', 'Worst symptoms'],
])('it prints the HTML for %s', (reader, heading) => {
  const { stdout } = run(SAMPLE, ...RANGE, '--reader', reader);
  expect(stdout).toContain(heading);
  expect(stdout).toContain('83% (25 taken, 1 skipped, 4 missed)');
});

test("a bad file or range fails with the app's own message", () => {
  expect(run('package.json', ...RANGE)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('not a backup'),
  });
  expect(run(SAMPLE, '--from', '2027-01-03', '--to', '2027-01-01')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('before the start'),
  });
});
